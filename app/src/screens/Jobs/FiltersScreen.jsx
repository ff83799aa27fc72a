import { Screen } from '../../components/molecules/Screen';

export function FiltersScreen({ navigation }) {
  return <Screen title="Filters" onBack={navigation.goBack} />;
}
