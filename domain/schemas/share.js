import * as field from './fields.js';

export const SHARE_DAYS = 30;
const MAX_RECIPIENTS = 20;

export const recipientSchema = field.email().required('validation.email');

const recipients = field
  .list(recipientSchema)
  .required('validation.recipientRequired')
  .max(MAX_RECIPIENTS, 'validation.tooManyRecipients');

const atLeastOne = (list) => list.min(1, 'validation.recipientRequired');

const contents = {
  includeSummary: field.flag(false),
  attemptIds: field
    .list(field.id())
    .nonNullable('validation.list')
    .default([])
    .when('includeSummary', ([includeSummary], ids) =>
      includeSummary ? ids : ids.min(1, 'validation.nothingToShare'),
    ),
  includePhotos: field.flag(false),
};

/** An address that was typed but not yet added counts as a recipient. */
export const shareFormSchema = field.record({
  typedEmail: field.email(),
  recipients: recipients.when('typedEmail', ([typed], list) => (typed ? list : atLeastOne(list))),
  ...contents,
});

export const shareSchema = field.record({
  id: field.id(),
  jobId: field.id(),
  recipients: atLeastOne(recipients),
  ...contents,
});
