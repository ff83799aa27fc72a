import { StyleSheet } from 'react-native';
import { describeError } from '../../core/format.js';
import { Notice } from './Notice';

/** The banner of a screen whose action needs the backend. `text` outranks the failed call's own. */
export function ActionProblem({ text, error, online, offlineText }) {
  if (text || error) {
    return <Notice tone="error" text={text || describeError(error)} style={styles.banner} />;
  }
  if (online) return null;
  return <Notice tone="warning" icon="wifi-off" text={offlineText} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
