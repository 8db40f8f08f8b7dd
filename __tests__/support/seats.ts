import { screen } from '@testing-library/react-native';

import { matchText } from './queries';

/** Finds a seat of the court by its label, such as "Dana, ₪62.50, Paid". */
export function findSeat(label) {
  return screen.findByLabelText(matchText(label));
}
