import { format } from 'date-fns/format';
import { Fact } from '../../../components/molecules/Fact';
import { Panel } from '../../../components/molecules/Panel';
import { t } from '../../../core/i18n.js';

export function RecordPanel({ attempt: { serverName, receivedAt }, job }) {
  return (
    <Panel title={t('attempt.record')} icon="clipboard-check-outline">
      <Fact label={t('attempt.job')} value={job.number} />
      <Fact label={t('attempt.recordedBy')} value={serverName} />
      <Fact
        label={t('attempt.received')}
        value={
          receivedAt && format(Date.parse(receivedAt), "EEE, MMM d, yyyy · h:mm a '(UTC'xxx')'")
        }
      />
    </Panel>
  );
}
