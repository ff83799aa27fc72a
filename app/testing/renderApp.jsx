import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import { storeSession } from './fakePhone.js';

/** Taps the button, or the control of another role, with this name once it appears. */
export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

/** Starts the app on whatever the phone holds; after `screen.unmount()` that is a restart. */
export const launchApp = () => render(<App />);

/** The whole app, signed in to a stand-in from `freshPhone()`, on Jobs. */
export async function renderApp(standIn, user = standIn.server) {
  await storeSession(standIn, user);
  await launchApp();
  await screen.findByRole('heading', { name: 'Jobs' });
}

export async function openFromDrawer(name) {
  await press('Menu');
  // No animation runs under jest, so the open drawer still counts as hidden.
  await fireEvent.press(screen.getAllByText(name, { includeHiddenElements: true }).at(-1));
}

/** Opens Job detail from the job's card in the list. */
export async function openJob(job) {
  await press(new RegExp(`^${job.recipientName}, .*${job.number}`));
  await screen.findByRole('heading', { name: job.number });
}
