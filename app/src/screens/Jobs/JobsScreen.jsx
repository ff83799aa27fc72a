import { Screen } from '../../components/molecules/Screen';

export function JobsScreen({ navigation }) {
  return <Screen title="Jobs" onMenu={navigation.openDrawer} />;
}
