import { create } from 'zustand';
import { ignoreFailure } from '../services/storage/accountStorage.js';
import { currentAccount, onAccountChange } from './runtime.js';

const KEY = 'staff';

export const useStaffStore = create(() => ({ staff: [] }));

onAccountChange(() => useStaffStore.setState(useStaffStore.getInitialState()));

/** Shows the cached staff at once, and the backend's when it answers. */
export async function loadStaff() {
  const account = currentAccount();
  if (!account) return;
  const show = (staff) =>
    staff && account === currentAccount() && useStaffStore.setState({ staff });
  if (useStaffStore.getState().staff.length === 0) {
    show(await account.cache.getJson(KEY).catch(ignoreFailure));
  }
  const reply = await account.api.getStaff().catch(ignoreFailure);
  if (!reply) return;
  show(reply.staff);
  await account.cache.setJson(KEY, reply.staff).catch(ignoreFailure);
}
