import { hasCoordinates } from '../../domain/geo/distance.js';

/** Gives `{ lat, lng, geocodeStatus, area }` for each address, in order. */
export const locateAddresses = async (_change, addresses) =>
  addresses.map((address) =>
    hasCoordinates(address)
      ? { lat: address.lat, lng: address.lng, geocodeStatus: 'ok', area: null }
      : { lat: null, lng: null, geocodeStatus: 'failed', area: null },
  );
