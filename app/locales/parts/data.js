export default {
  sync: {
    unreachable: 'Can’t reach the office. Check your connection and try again.',
    storageFull: 'This phone’s storage is full. Free some space, then try again.',
    fileMissing: 'The file is no longer on this phone.',
    photoLost: 'A photo is no longer on this phone. Export the rest and tell your admin.',
    notesLocked: 'Only the author can edit notes, within 24 hours of the attempt.',
  },
};
