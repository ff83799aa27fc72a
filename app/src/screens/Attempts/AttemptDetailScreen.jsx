import { Screen } from '../../components/molecules/Screen';

export function AttemptDetailScreen({ navigation }) {
  return <Screen title="AttemptDetail" onBack={navigation.goBack} />;
}
