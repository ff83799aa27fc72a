import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';
import { colors } from '../../core/theme.js';
import { DocumentProblem } from './DocumentProblem';

/** An image to pinch, double-tap and pan. */
export function ImageView({ uri, label }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [unreadable, setUnreadable] = useState(false);
  const measure = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });

  if (unreadable) return <DocumentProblem name="unreadable" />;
  return (
    <View style={styles.stage} onLayout={measure}>
      <ResumableZoom maxScale={6}>
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={label}
          contentFit="contain"
          allowDownscaling={false}
          cachePolicy="none"
          style={size}
          onError={() => setUnreadable(true)}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.groupedPage },
});
