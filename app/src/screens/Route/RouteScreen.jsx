import { Screen } from '../../components/molecules/Screen';

export function RouteScreen({ navigation }) {
  return <Screen title="Route" onMenu={navigation.openDrawer} />;
}
