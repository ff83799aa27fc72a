import * as field from './fields.js';

const attemptIds = () =>
  field
    .list(field.id())
    .required('affidavit.refusal.no_attempts')
    .min(1, 'affidavit.refusal.no_attempts');

/** What the signer may add to the record before signing. */
export const affidavitFormSchema = field.record({
  court: field.freeText(),
  caseTitle: field.freeText(),
  caseNumber: field.freeText(),
  recipientName: field.requiredText(),
  papers: field.freeText(),
  attemptIds: attemptIds(),
});

export const affidavitSchema = field.record({
  id: field.id(),
  jobId: field.id(),
  attemptIds: attemptIds(),
  signedAt: field.stamp().required(field.REQUIRED),
  attachmentId: field.id(),
  signatureId: field.id(),
});

export const signatureSchema = field.record({ id: field.id() });
