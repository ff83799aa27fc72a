import { Button } from '../../components/atoms/Button';
import { Text } from '../../components/atoms/Text';
import { Fact } from '../../components/molecules/Fact';
import { Notice } from '../../components/molecules/Notice';
import { Panel } from '../../components/molecules/Panel';
import { describeError, formatRecentTime } from '../../core/format.js';
import { t } from '../../core/i18n.js';

export function SyncPanel({ status, onSeeUnsent }) {
  const { lastSyncAt, unsentCount, error, syncing, syncNow } = status;
  return (
    <Panel title={t('settings.sync')} icon="sync">
      <Fact
        label={t('settings.lastSync')}
        value={lastSyncAt ? formatRecentTime(lastSyncAt) : t('settings.never')}
      />
      {unsentCount === 0 ? (
        <Text color="secondary">{t('settings.allSent')}</Text>
      ) : (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          text={t('offline.waiting', { count: unsentCount })}
          action={{ label: t('settings.seeUnsent'), onPress: onSeeUnsent }}
        />
      )}
      {error && <Notice tone="error" text={describeError(error)} />}
      <Button
        mode="outlined"
        label={t('settings.syncNow')}
        busy={syncing}
        onPress={() => syncNow()}
      />
    </Panel>
  );
}
