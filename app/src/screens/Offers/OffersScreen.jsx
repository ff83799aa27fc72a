import { Screen } from '../../components/molecules/Screen';

export function OffersScreen({ navigation }) {
  return <Screen title="Offers" onMenu={navigation.openDrawer} />;
}
