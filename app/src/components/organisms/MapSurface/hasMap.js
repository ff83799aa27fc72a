import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Google's map crashes a phone when it is mounted in a build with no key. */
export const hasMap = () =>
  Platform.OS === 'web' || Boolean(Constants.expoConfig.extra.hasMapsKey[Platform.OS]);
