import { Screen } from '../../components/molecules/Screen';

export function PickStopsScreen({ navigation }) {
  return <Screen title="PickStops" onBack={navigation.goBack} />;
}
