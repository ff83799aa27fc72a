import { useEffect, useState } from 'react';
import { mailableContacts } from '../../../domain/notices/recipients.js';
import { currentAccount } from '../store/runtime.js';
import { useSession } from './useSession.js';
import { useStaff } from './useStaff.js';
import { useSyncStatus } from './useSyncStatus.js';

function useOtherServers() {
  const { online } = useSyncStatus();
  const [emails, setEmails] = useState([]);
  useEffect(() => {
    // These only save typing, so the form works without them.
    currentAccount()
      .api.getShareRecipients()
      .then(
        ({ otherServers }) => setEmails(otherServers),
        () => {},
      );
  }, [online]);
  return emails;
}

/** Who can be ticked, as `{ id, people: [{ name, email }] }` groups. Nobody is listed twice. */
export function useShareRecipients(job, chosen) {
  const { user } = useSession();
  const candidates = {
    client: mailableContacts(job.client),
    staff: useStaff()
      .filter(({ id }) => id !== user.id)
      .map(({ displayName, email }) => ({ name: displayName, email })),
    others: useOtherServers().map((email) => ({ email })),
    typed: chosen.map((email) => ({ email })),
  };
  const listed = new Set();
  const isNew = ({ email }) => !listed.has(email) && listed.add(email);
  return Object.entries(candidates)
    .map(([id, people]) => ({ id, people: people.filter(isNew) }))
    .filter(({ people }) => people.length > 0);
}
