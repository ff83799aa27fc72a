import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius } from '../../core/theme.js';
import { FieldError } from './FieldError';

/** An outlined input with its error, a message key, beneath. */
export function TextField({ label, error, style, ...props }) {
  return (
    <View style={style}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        maxFontSizeMultiplier={2}
        outlineStyle={styles.outline}
        {...props}
      />
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ outline: { borderRadius: radius.sm } });
