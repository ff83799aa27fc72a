export default {
  validation: {
    noAddress: 'Give at least one address',
    tooManyAddresses: 'At most 20 addresses',
    tooManyContacts: 'At most 20 contacts',
    localityRequired: 'Give a city or a postal code',
    passwordLength: 'Must be 8 to 200 characters',
    timeZone: 'Must be a time zone such as America/Los_Angeles',
  },
};
