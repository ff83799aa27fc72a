import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * One of the screen's two views. It mounts when first shown, and then keeps its size while hidden,
 * and with that its scroll position or camera.
 */
export function Pane({ shown, children }) {
  const [used, setUsed] = useState(shown);
  if (shown && !used) setUsed(true);
  return (
    <View
      aria-hidden={!shown}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !shown && styles.hidden]}
    >
      {used && children}
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    // Takes it out of a browser's tab order too.
    ...Platform.select({ web: { visibility: 'hidden' } }),
  },
});
