import { Screen } from '../../components/molecules/Screen';

export function DocumentScreen({ navigation }) {
  return <Screen title="Document" onBack={navigation.goBack} />;
}
