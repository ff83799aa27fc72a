import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/molecules/EmptyState';
import { hasMap } from '../../components/organisms/MapSurface/hasMap.js';
import { t } from '../../core/i18n.js';
import { MapOfJobs } from './map/MapOfJobs';

/**
 * The matching `jobs` on a map. `resultKey` changes with the search or the filters, and not with
 * a sync. The map is mounted only once it has a size, since its first camera depends on that.
 */
export function JobsMap(props) {
  const [size, setSize] = useState(null);

  if (!hasMap()) {
    return (
      <EmptyState icon="map-marker-off-outline" title={t('map.noKey')} hint={t('map.noKeyHint')} />
    );
  }

  // A browser reports no size at all while another screen is in front.
  const measure = ({ nativeEvent: { layout } }) => {
    const { width, height } = layout;
    const isNew = width !== size?.width || height !== size?.height;
    if (isNew && width > 0 && height > 0) setSize({ width, height });
  };

  return (
    <View testID="jobs-map" style={styles.map} onLayout={measure}>
      {size && <MapOfJobs size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
