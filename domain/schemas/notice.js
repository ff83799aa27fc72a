import * as field from './fields.js';

const NOTICE_TYPES = ['attempt_recorded', 'served'];

export const noticeSchema = field.record({
  id: field.id(),
  attemptId: field.id(),
  type: field.optionalChoice(NOTICE_TYPES),
});
