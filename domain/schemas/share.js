import * as field from './fields.js';

export const SHARE_DAYS = 30;
const MAX_RECIPIENTS = 20;

const withoutRepeats = (items) => (Array.isArray(items) ? [...new Set(items)] : items);

export const recipientSchema = field.email().required('validation.email');

/** What the user ticks. Photos belong to attempts, so they need at least one. */
export const shareFormSchema = field.record({
  recipients: field
    .list(recipientSchema)
    .required('validation.recipientRequired')
    .min(1, 'validation.recipientRequired')
    .max(MAX_RECIPIENTS, 'validation.tooManyRecipients'),
  includeSummary: field.flag(false),
  attemptIds: field
    .list(field.id())
    .transform(withoutRepeats)
    .nonNullable('validation.list')
    .default([])
    .when('includeSummary', ([includeSummary], ids) =>
      includeSummary ? ids : ids.min(1, 'validation.nothingToShare'),
    ),
  includePhotos: field.flag(false),
});

export const shareSchema = shareFormSchema.shape({ id: field.id(), jobId: field.id() });
