const lost = (code) => Object.assign(new Error('Network Error'), { code });

const replyOf = (config, status, type, text) => ({
  status,
  config,
  headers: { 'content-type': type },
  data: config.responseType === 'text' ? text : new TextEncoder().encode(text).buffer,
});

const jsonError = (config, status, code) =>
  replyOf(config, status, 'application/json', JSON.stringify({ error: { code, message: code } }));

const portalPage = (config, status) => replyOf(config, status, 'text/html', '<h1>Free Wi-Fi</h1>');

// What the phone hears back. `send` delivers the request, and `timedOut` waits out its timeout.
const FAULTS = {
  none: ({ send }) => send(),
  lostRequest: () => Promise.reject(lost()),
  lostReply: ({ send }) => send().then(() => Promise.reject(lost())),
  stall: ({ timedOut }) => timedOut(),
  lateArrival: ({ send, timedOut }) => timedOut().finally(send),
  401: ({ config }) => jsonError(config, 401, 'unauthorized'),
  500: ({ config }) => jsonError(config, 500, 'internal'),
  gatewayError: ({ config, send }) => send().then(() => portalPage(config, 504)),
  portal: ({ config }) => portalPage(config, 200),
  portalDenial: ({ config }) => portalPage(config, 401),
  portalJson: ({ config }) => replyOf(config, 200, 'application/json', '{"status":"ok"}'),
};

export const FAULT_KINDS = Object.keys(FAULTS).filter((kind) => kind !== 'none');

/** The network between a phone and the backend's axios adapter, with faults on demand. */
export function createLink({ adapter, gate, clock }) {
  let faults = [];

  function nextFault(line) {
    if (!link.connected) return 'lostRequest';
    const fault = faults.find(({ times, matching }) => times > 0 && line.includes(matching));
    if (!fault || fault.after-- > 0) return 'none';
    fault.times -= 1;
    return fault.kind;
  }

  const link = {
    connected: true,
    /** Each request so far, as `{ line: 'POST /api/attempts', at }`. */
    requests: [],

    /** Spoils `times` of the requests whose line holds `matching`, once `after` have passed. */
    fail(kind, { matching = '', after = 0, times = 1 } = {}) {
      faults.push({ kind, matching, after, times });
    },
    mend() {
      faults = [];
    },
    count: (matching) => link.requests.filter(({ line }) => line.includes(matching)).length,

    adapter(config) {
      const line = `${config.method.toUpperCase()} ${config.url}`;
      link.requests.push({ line, at: clock.now() });
      return FAULTS[nextFault(line)]({
        config,
        send: () => gate(() => adapter(config)),
        timedOut: () =>
          new Promise((_, reject) =>
            clock.after(config.timeout, () => reject(lost('ECONNABORTED'))),
          ),
      });
    },
  };
  return link;
}
