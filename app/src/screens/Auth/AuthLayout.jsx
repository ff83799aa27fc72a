import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/atoms/Logo';
import { Text } from '../../components/atoms/Text';
import { colors, space } from '../../core/theme.js';
import { layout } from '../../styles/layout.js';

export function AuthLayout({ heading, lead, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const clearance = { paddingTop: top + space.xl, paddingBottom: bottom + space.xl };
  return (
    <ScrollView style={styles.page} contentContainerStyle={[styles.content, clearance]}>
      <StatusBar style="dark" />
      <View style={[layout.centered, styles.welcome]}>
        <Logo size={104} />
        <Text role="heading" variant="headline" color="primary" style={styles.words}>
          {heading}
        </Text>
        <Text color="secondary" style={styles.words}>
          {lead}
        </Text>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.xl },
  welcome: { flexGrow: 1, gap: space.md },
  words: { maxWidth: 320, textAlign: 'center' },
});
