import axios from 'axios';
import { ApiError, unusableReply } from './ApiError.js';

const JSON_TIMEOUT_MS = 20_000;
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const isOfType = (response, type) => String(response.headers['content-type']).startsWith(type);

function jsonOf(response) {
  if (!isOfType(response, 'application/json')) return null;
  const { data, config } = response;
  try {
    return JSON.parse(config.responseType === 'text' ? data : new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

// Only the backend's own error shapes count, so a captive portal's 401 signs nobody out.
function errorOf(response) {
  const { status } = response;
  const body = jsonOf(response);
  if (body?.error?.code) return new ApiError({ ...body.error, status, body });
  if (!body?.error_description) return unusableReply();
  return new ApiError({ status, code: body.error, message: body.error_description, body });
}

function contentOf(response) {
  if (response.status === 204) return {};
  if (response.config.responseType === 'text') return jsonOf(response);
  return isOfType(response, 'text/html') ? null : new Uint8Array(response.data);
}

/** Returns a function that takes an axios config and gives the reply's JSON or bytes. */
export function createRequest({ backendUrl, adapter, clock, token, signal, onDenied }) {
  const http = axios.create({
    baseURL: backendUrl,
    adapter,
    signal,
    timeout: JSON_TIMEOUT_MS,
    responseType: 'text',
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return async function request(config) {
    const headers = { 'X-Client-Time': new Date(clock.now()).toISOString() };
    const response = await http.request({ ...config, headers }).catch(({ code }) => {
      throw new ApiError({ code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'network' });
    });
    if (response.status >= 300) {
      const error = errorOf(response);
      if (error.status === 401 || error.code === 'no_company') onDenied?.(error);
      throw error;
    }
    const content = contentOf(response);
    if (content === null) throw unusableReply();
    return content;
  };
}
