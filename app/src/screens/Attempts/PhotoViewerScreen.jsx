import { Screen } from '../../components/molecules/Screen';

export function PhotoViewerScreen({ navigation }) {
  return <Screen title="PhotoViewer" onBack={navigation.goBack} />;
}
