import { EmptyState } from '../../components/molecules/EmptyState';
import { Screen } from '../../components/molecules/Screen';
import { t } from '../../core/i18n.js';

/** Stands in for a screen about a job that a sync has just taken off the phone. */
export function JobGone({ navigation }) {
  return (
    <Screen title={t('jobDetail.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="briefcase-remove-outline"
        title={t('jobDetail.gone')}
        hint={t('jobDetail.goneHint')}
        action={{ label: t('jobDetail.backToJobs'), onPress: () => navigation.popToTop() }}
      />
    </Screen>
  );
}
