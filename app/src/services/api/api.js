import { unusableReply } from './ApiError.js';
import { createRequest } from './request.js';

export const CLIENT_ID = 'psj-app';
export const FILE_TIMEOUT_MS = 120_000;
const PAGE_TIMEOUT_MS = 60_000;

// The file goes last: the backend checks the fields before it reads the bytes.
function multipart(fields, filePart) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) form.append(name, String(value));
  }
  form.append('file', filePart);
  return form;
}

async function expecting(isOurs, pendingReply) {
  const reply = await pendingReply;
  if (!isOurs(reply)) throw unusableReply();
  return reply;
}

const naming = (id, pendingReply) => expecting((reply) => reply.id === id, pendingReply);

/** The backend's calls. Each rejects with an ApiError. */
export function createApi(connection) {
  const request = createRequest(connection);
  const call = (method, path, options) => request({ method, url: `/api${path}`, ...options });
  const get = (path, options) => call('GET', path, options);
  const post = (path, data = {}) => call('POST', path, { data });
  const download = (path) => get(path, { responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS });
  const upload = (method, path, fields, filePart, timeout = FILE_TIMEOUT_MS) =>
    naming(fields.id, call(method, path, { data: multipart(fields, filePart), timeout }));

  return {
    exchangeCode: ({ code, codeVerifier, redirectUri }) =>
      expecting(
        (reply) => reply.access_token,
        request({
          method: 'POST',
          url: '/oauth/token',
          data: new URLSearchParams({
            grant_type: 'authorization_code',
            client_id: CLIENT_ID,
            code,
            code_verifier: codeVerifier,
            redirect_uri: redirectUri,
          }).toString(),
        }),
      ),
    getMe: () => expecting((reply) => reply.user?.id, get('/me')),
    signOut: () => post('/sign-out'),
    getStaff: () => expecting((reply) => Array.isArray(reply.staff), get('/staff')),

    getJobs: (cursor) =>
      expecting(
        (page) => Array.isArray(page.jobs) && page.cursor,
        get('/jobs', { params: { updatedSince: cursor }, timeout: PAGE_TIMEOUT_MS }),
      ),
    getJob: (id) => naming(id, get(`/jobs/${id}`)),
    updateJob: (id, patch) => naming(id, call('PATCH', `/jobs/${id}`, { data: patch })),

    uploadAttachment: (fields, filePart, { timeout } = {}) =>
      upload('POST', '/attachments', fields, filePart, timeout),
    downloadAttachment: (id, { stamped } = {}) =>
      download(`/attachments/${id}${stamped ? '/stamped' : ''}`),

    createAttempt: (attempt) => naming(attempt.id, post('/attempts', attempt)),
    editNotes: (attemptId, edit) => naming(attemptId, post(`/attempts/${attemptId}/notes`, edit)),
    sendNotice: (body) => naming(body.id, post('/notifications', body)),

    getOffers: () => expecting((reply) => Array.isArray(reply.offers), get('/offers')),
    acceptOffer: (id, body) => naming(id, post(`/offers/${id}/accept`, body)),
    declineOffer: (id, body) => naming(id, post(`/offers/${id}/decline`, body)),
    downloadOfferDocument: (id, documentId) => download(`/offers/${id}/documents/${documentId}`),

    getShareRecipients: () => get('/shares/recipients'),
    createShare: (body) => naming(body.id, post('/shares', body)),
    getShare: (id) => naming(id, get(`/shares/${id}`)),

    getSignature: () => download('/signature'),
    putSignature: (id, filePart) => upload('PUT', '/signature', { id }, filePart),
    createAffidavit: (body) => naming(body.id, post('/affidavits', body)),
  };
}
