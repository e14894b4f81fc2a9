import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates } from './screen-actions';

/** Presses a button twice before any promise of the first press settles. */
export async function doubleTap(name) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}
