import { ADDRESS } from '../../server/testing/backend.js';

/** Adds a job with one address, which is ADDRESS but for the fields in `place`. */
export const addJobAt = (backend, recipientName, place, fields) =>
  backend.addJob({ recipientName, addresses: [{ ...ADDRESS, ...place }], ...fields });

/** Presses a button that hands off to a maps app, and gives the link without ever loading it. */
export async function handOff(phone, name) {
  await phone.page.evaluate(() => {
    globalThis.handedOff = new Promise((resolve) => (globalThis.open = resolve));
  });
  await phone.button(name).click();
  return new URL(await phone.page.evaluate(() => globalThis.handedOff));
}

export const coordinatesOf = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;
