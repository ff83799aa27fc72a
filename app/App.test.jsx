import { render, screen } from '@testing-library/react-native';
import { App } from './App';

test('opens on Jobs', async () => {
  await render(<App />);
  expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
});
