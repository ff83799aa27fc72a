import { fakeNetInfo } from '@react-native-community/netinfo';
import * as phone from './network.js';

function inBrowser() {
  const page = new EventTarget();
  Object.assign(global, {
    location: { origin: 'https://office.test' },
    navigator: { onLine: true },
    addEventListener: page.addEventListener.bind(page),
    removeEventListener: page.removeEventListener.bind(page),
  });
  const setOnline = (onLine) => {
    navigator.onLine = onLine;
    page.dispatchEvent(new Event(onLine ? 'online' : 'offline'));
  };
  return { ...require('./network.web.js'), setOnline };
}

const onPhone = () => ({
  ...phone,
  setOnline: (online) => fakeNetInfo.emit({ isConnected: online, isInternetReachable: online }),
});

test.each([
  ['a phone', onPhone],
  ['a browser', inBrowser],
])('%s reports its connection until told to stop', (_name, open) => {
  const { backendUrl, watchConnection, setOnline } = open();
  const heard = [];
  const stop = watchConnection((connected) => heard.push(connected));
  setOnline(false);
  setOnline(true);
  stop();
  setOnline(false);
  expect(heard).toEqual([true, false, true]);
  expect(backendUrl).toBe('https://office.test');
});

test('a check under way is not offline, and the check goes to our own backend', () => {
  fakeNetInfo.emit({ isConnected: true, isInternetReachable: null });
  const listener = jest.fn();
  phone.watchConnection(listener)();
  expect(listener).toHaveBeenCalledWith(true);
  expect(fakeNetInfo.configuration.reachabilityUrl).toBe('https://office.test/api/health');
});
