const actual = jest.requireActual('expo-constants');

export const { AppOwnership, ExecutionEnvironment } = actual;

export default {
  ...actual.default,
  // A development or store build, which answers to the app's own scheme.
  executionEnvironment: 'bare',
  expoConfig: {
    scheme: 'psj',
    extra: { backendUrl: 'https://office.test', hasMapsKey: { android: true, ios: true } },
  },
};
