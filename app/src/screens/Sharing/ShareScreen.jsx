import { Screen } from '../../components/molecules/Screen';

export function ShareScreen({ navigation }) {
  return <Screen title="Share" onBack={navigation.goBack} />;
}
