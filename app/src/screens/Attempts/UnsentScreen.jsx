import { Screen } from '../../components/molecules/Screen';

export function UnsentScreen({ navigation }) {
  return <Screen title="Unsent" onBack={navigation.goBack} />;
}
