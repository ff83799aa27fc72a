import { Screen } from '../../components/molecules/Screen';

export function SignatureScreen({ navigation }) {
  return <Screen title="Signature" onBack={navigation.goBack} />;
}
