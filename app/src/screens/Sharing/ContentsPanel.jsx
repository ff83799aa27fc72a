import { ChoiceRow } from '../../components/molecules/ChoiceRow';
import { Panel } from '../../components/molecules/Panel';
import { formatStampTime } from '../../core/format.js';
import { t } from '../../core/i18n.js';
import { toggled } from './toggled.js';

function describeAttempt({ attemptedAt, syncState, notes }) {
  const time = formatStampTime(attemptedAt);
  if (syncState !== 'synced') return t('share.notUploaded', { time });
  return notes ? t('share.withNotes', { time }) : time;
}

export function ContentsPanel({ attempts, form }) {
  const { includeSummary, attemptIds, includePhotos } = form.values;
  return (
    <Panel title={t('share.include')} icon="checkbox-multiple-marked-outline">
      <ChoiceRow
        label={t('share.summary')}
        detail={t('share.summaryDetail')}
        checked={includeSummary}
        onPress={() => form.setFieldValue('includeSummary', !includeSummary)}
      />
      {[...attempts].reverse().map((attempt) => (
        <ChoiceRow
          key={attempt.id}
          label={t('share.attempt', { outcome: t(`outcome.${attempt.outcome}`) })}
          detail={describeAttempt(attempt)}
          disabled={attempt.syncState !== 'synced'}
          checked={attemptIds.includes(attempt.id)}
          onPress={() => form.setFieldValue('attemptIds', toggled(attemptIds, attempt.id))}
        />
      ))}
      {attempts.length > 0 && (
        <ChoiceRow
          label={t('share.photos')}
          detail={t('share.photosDetail')}
          disabled={attemptIds.length === 0}
          checked={includePhotos && attemptIds.length > 0}
          onPress={() => form.setFieldValue('includePhotos', !includePhotos)}
        />
      )}
    </Panel>
  );
}
