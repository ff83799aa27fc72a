const actual = jest.requireActual('expo-constants');

export const { AppOwnership, ExecutionEnvironment } = actual;

export default {
  ...actual.default,
  expoConfig: {
    scheme: 'psj',
    extra: { backendUrl: 'https://office.test', hasMapsKey: { android: true, ios: true } },
  },
};
