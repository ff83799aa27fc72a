/** An unanswered offer expires when its due date ends. `today` is the company's day. */
export const offerState = ({ state, dueDate }, today) =>
  state === 'open' && dueDate < today ? 'expired' : state;
