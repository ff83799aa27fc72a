import { fireEvent, screen } from '@testing-library/react-native';

/** Draws one stroke on the signature pad, through `[x, y]` points. */
export async function drawStroke(...points) {
  const pad = await screen.findByLabelText('Signature pad');
  for (const [index, [locationX, locationY]] of points.entries()) {
    await fireEvent(pad, index === 0 ? 'responderGrant' : 'responderMove', {
      nativeEvent: { locationX, locationY },
    });
  }
}

export const drawSignature = () => drawStroke([20, 120], [90, 40], [160, 130], [280, 90]);
