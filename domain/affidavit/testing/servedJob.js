export const SIGNER = { id: 'signer', displayName: 'Łukasz Wójcik' };
export const COMPANY = { name: 'Bay Legal Process' };

export const attemptOf = (overrides) => ({
  id: 'missed',
  serverId: SIGNER.id,
  syncState: 'synced',
  attemptedAt: '2027-01-04T19:12:00.000-08:00',
  address: {
    line1: '2840 Folsom Street',
    line2: 'Apt 3',
    city: 'San Francisco',
    region: 'CA',
    postalCode: '94110',
  },
  outcome: 'not_served',
  personServed: null,
  personDescription: null,
  manner: null,
  notes: 'No answer at the door. Lights were on upstairs.',
  gpsVerified: true,
  distanceM: 40,
  unverifiedReason: null,
  clockOffsetS: 0,
  flags: [],
  ...overrides,
});

export const servingAttempt = (overrides) =>
  attemptOf({
    id: 'serving',
    attemptedAt: '2027-01-05T07:41:00.000-08:00',
    outcome: 'served',
    personServed: 'Nguyễn Thị Hồng',
    personDescription: 'Woman, about 45, 5′4″, black hair, glasses',
    manner: 'personal',
    notes: 'She confirmed her name and took the papers.',
    ...overrides,
  });

export const servedJob = (overrides) => ({
  number: '2027-0142',
  status: 'served',
  recipientName: 'Nguyễn Thị Hồng',
  court: 'Superior Court of California, County of San Francisco',
  caseNumber: 'CGC-26-611482',
  caseTitle: 'O’Connor Property Management, LLC v. Nguyễn',
  attachments: [
    { kind: 'document', fileName: 'Summons.pdf', mimeType: 'application/pdf' },
    { kind: 'document', fileName: 'Gate.jpg', mimeType: 'image/jpeg' },
    { kind: 'affidavit', fileName: 'Affidavit.pdf', mimeType: 'application/pdf' },
    { kind: 'document', fileName: 'Complaint.pdf', mimeType: 'application/pdf' },
  ],
  attempts: [attemptOf(), servingAttempt()],
  ...overrides,
});
