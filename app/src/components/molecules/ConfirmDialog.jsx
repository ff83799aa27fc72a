import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, radius, space } from '../../core/theme.js';
import { Button } from '../atoms/Button';
import { Text } from '../atoms/Text';

/** Render it while it should show. `actions` hold Buttons' props, the main one first. */
export function ConfirmDialog({ title, message, actions, onDismiss }) {
  return (
    <Portal>
      <Modal visible onDismiss={onDismiss} contentContainerStyle={styles.dialog}>
        <ScrollView role="alertdialog" aria-label={title} contentContainerStyle={styles.content}>
          <Text role="heading" aria-level={2} variant="title" color="primary">
            {title}
          </Text>
          {message && <Text color="secondary">{message}</Text>}
          <View style={styles.actions}>
            {actions.map((action, index) => (
              <Button key={action.label} mode={index === 0 ? 'filled' : 'outlined'} {...action} />
            ))}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 380,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.page,
  },
  content: { gap: space.sm, padding: 20 },
  actions: { gap: space.sm, marginTop: space.sm },
});
