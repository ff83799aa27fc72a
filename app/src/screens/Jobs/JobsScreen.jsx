import { useIsFocused } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { OfflineBanner } from '../../components/molecules/OfflineBanner';
import { Screen } from '../../components/molecules/Screen';
import { t } from '../../core/i18n.js';
import { useJobSearch } from '../../hooks/useJobSearch.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { SearchControls } from './controls/SearchControls';
import { SyncMark } from './controls/SyncMark';
import { JobResults } from './JobResults';

function Banner() {
  return <OfflineBanner status={useSyncStatus()} />;
}

export function JobsScreen({ navigation }) {
  const search = useJobSearch();
  const focused = useIsFocused();

  const openFilters = () => {
    Keyboard.dismiss();
    navigation.navigate('Filters');
  };

  return (
    <Screen
      title={t('jobs.title')}
      scroll={false}
      onMenu={navigation.openDrawer}
      actions={<SyncMark onPress={() => navigation.navigate('Unsent')} />}
      banner={<Banner />}
    >
      {search.restored && (
        <>
          <SearchControls search={search} onOpenFilters={openFilters} />
          <JobResults search={search} focused={focused} navigation={navigation} />
        </>
      )}
    </Screen>
  );
}
