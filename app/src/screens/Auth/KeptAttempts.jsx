import { Button } from '../../components/atoms/Button';
import { Notice } from '../../components/molecules/Notice';
import { formatStampTime } from '../../core/format.js';
import { t } from '../../core/i18n.js';
import { useExportAttempt } from '../../hooks/useExportAttempt.js';
import { useUnsent } from '../../hooks/useUnsent.js';

/** Lets a user whose access was removed take their unsent attempts off the phone. */
export function KeptAttempts() {
  const unsent = useUnsent();
  const exportAttempt = useExportAttempt();
  if (unsent.length === 0) return null;
  return (
    <>
      <Notice tone="warning" text={t('keptAttempts.notice', { count: unsent.length })} />
      {unsent.map(({ id, job, attemptedAt }) => (
        <Button
          key={id}
          mode="outlined"
          icon="export-variant"
          label={t('keptAttempts.export', {
            number: job.number,
            time: formatStampTime(attemptedAt),
          })}
          onPress={() => exportAttempt(id)}
        />
      ))}
    </>
  );
}
