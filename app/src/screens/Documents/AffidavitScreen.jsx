import { Screen } from '../../components/molecules/Screen';

export function AffidavitScreen({ navigation }) {
  return <Screen title="Affidavit" onBack={navigation.goBack} />;
}
