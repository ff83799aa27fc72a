const CONNECTED = { isConnected: true, isInternetReachable: true };

const listeners = new Set();
let state = CONNECTED;

export const fakeNetInfo = {
  configuration: null,
  emit(next) {
    state = next;
    listeners.forEach((listener) => listener(state));
  },
  reset() {
    state = CONNECTED;
  },
};

export default {
  // The real one also drops its listeners here.
  configure(configuration) {
    fakeNetInfo.configuration = configuration;
    listeners.clear();
  },
  addEventListener(listener) {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
