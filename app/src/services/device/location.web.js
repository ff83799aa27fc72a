// expo-location's web side accepts positions of any age and drops errors, so this goes direct.

const WATCH_OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
const ASK_AGAIN_MS = 2000;
const ACCESS = { granted: 'granted', denied: 'denied', prompt: 'undetermined' };

const isDenial = (error) => error.code === error.PERMISSION_DENIED;

export const getLocationAccess = async () =>
  ACCESS[(await navigator.permissions.query({ name: 'geolocation' })).state];

// The timeout runs from the user's answer. With 0, Chromium would time out without asking.
export const requestLocationAccess = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(isDenial(error) ? 'denied' : 'granted'),
      { timeout: 1 },
    );
  });

/**
 * A browser reports only changes of position, so a quiet watch is started afresh. With
 * `maximumAge: 0` each answer is the position now, whenever the browser first saw it.
 */
export function watchLocation(onFix, onError) {
  let watchId;
  let quietTimer;

  function stop() {
    clearTimeout(quietTimer);
    navigator.geolocation.clearWatch(watchId);
  }

  function report({ coords }) {
    clearTimeout(quietTimer);
    quietTimer = setTimeout(() => {
      stop();
      start();
    }, ASK_AGAIN_MS);
    onFix({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      mocked: false,
      time: Date.now(),
    });
  }

  function start() {
    const fail = (error) => isDenial(error) && onError();
    watchId = navigator.geolocation.watchPosition(report, fail, WATCH_OPTIONS);
  }

  start();
  return stop;
}
