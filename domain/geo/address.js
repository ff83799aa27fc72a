const joinPresent = (parts, separator) => parts.filter(Boolean).join(separator);

export const streetLine = (address) => joinPresent([address.line1, address.line2], ' ');

export const localityLine = (address) =>
  joinPresent([address.city, joinPresent([address.region, address.postalCode], ' ')], ', ');

export const fullAddress = (address) =>
  joinPresent([streetLine(address), localityLine(address)], ', ');
