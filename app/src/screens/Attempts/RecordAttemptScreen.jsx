import { Screen } from '../../components/molecules/Screen';

export function RecordAttemptScreen({ navigation }) {
  return <Screen title="RecordAttempt" onBack={navigation.goBack} />;
}
