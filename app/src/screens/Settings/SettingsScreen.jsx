import { Screen } from '../../components/molecules/Screen';

export function SettingsScreen({ navigation }) {
  return <Screen title="Settings" onMenu={navigation.openDrawer} />;
}
