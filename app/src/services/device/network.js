import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';

export const backendUrl = Constants.expoConfig.extra.backendUrl;

// Left alone, iOS would poll Google. Configuring drops listeners, so it comes before any.
NetInfo.configure({
  reachabilityUrl: `${backendUrl}/api/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.status === 200,
});

/** Reports the connection now and as it changes. Null, a check under way, is not offline. */
export const watchConnection = (listener) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    listener(isConnected !== false && isInternetReachable !== false),
  );
