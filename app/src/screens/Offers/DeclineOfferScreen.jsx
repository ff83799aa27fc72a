import { Screen } from '../../components/molecules/Screen';

export function DeclineOfferScreen({ navigation }) {
  return <Screen title="DeclineOffer" onBack={navigation.goBack} />;
}
