import { Screen } from '../../components/molecules/Screen';

export function AcceptOfferScreen({ navigation }) {
  return <Screen title="AcceptOffer" onBack={navigation.goBack} />;
}
