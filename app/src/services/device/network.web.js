const EVENTS = ['online', 'offline'];

export const backendUrl = window.location.origin;

export function watchConnection(listener) {
  const report = () => listener(navigator.onLine);
  EVENTS.forEach((event) => window.addEventListener(event, report));
  report();
  return () => EVENTS.forEach((event) => window.removeEventListener(event, report));
}
