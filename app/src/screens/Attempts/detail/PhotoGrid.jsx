import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/atoms/Touchable';
import { t } from '../../../core/i18n.js';
import { radius } from '../../../core/theme.js';
import { Thumbnail } from '../photos/Thumbnail';

const GUTTER = 3;

const columnsFor = (count) => (count <= 3 ? count : count === 4 ? 2 : 3 + Number(count > 6));

export function PhotoGrid({ attempt: { id, jobId, photoIds }, onOpen }) {
  const columns = columnsFor(photoIds.length);
  const cell = {
    width: `${Math.floor(10_000 / columns) / 100}%`,
    aspectRatio: [16 / 9, 4 / 3][columns - 1] ?? 1,
  };
  return (
    <View style={styles.grid}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t('photos.title', { position: index + 1, total: photoIds.length })}
          style={[styles.cell, cell]}
          onPress={() => onOpen(index)}
        >
          <Thumbnail jobId={jobId} attemptId={id} photoId={photoId} style={styles.photo} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER, marginTop: 0 },
  cell: { padding: GUTTER },
  photo: { flex: 1, borderRadius: radius.sm },
});
