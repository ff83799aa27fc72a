import regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import medium from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import bold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { fonts } from './theme.js';

export const fontFiles = {
  [fonts.regular]: regular,
  [fonts.medium]: medium,
  [fonts.bold]: bold,
  MaterialDesignIcons: icons,
};
