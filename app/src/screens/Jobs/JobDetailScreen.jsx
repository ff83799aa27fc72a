import { Screen } from '../../components/molecules/Screen';

export function JobDetailScreen({ navigation }) {
  return <Screen title="JobDetail" onBack={navigation.goBack} />;
}
