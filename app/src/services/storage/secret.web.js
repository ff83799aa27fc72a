import { keyValue } from './keyValue.web.js';

const KEY = 'psj.session';

export const secret = {
  get: () => keyValue.get(KEY),
  set: (text) => keyValue.set(KEY, text),
  remove: () => keyValue.remove([KEY]),
};
