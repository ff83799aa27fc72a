import { Screen } from '../../components/molecules/Screen';

export function ManageJobScreen({ navigation }) {
  return <Screen title="ManageJob" onBack={navigation.goBack} />;
}
