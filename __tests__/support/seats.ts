import { screen } from '@testing-library/react-native';

import { fillField, matchText, pressControl } from './queries';

/** Finds a seat of the court by its label, such as "Dana, ₪62.50, Paid". */
export function findSeat(label) {
  return screen.findByLabelText(matchText(label));
}

/** Invites a typed number through the open invitee picker. */
export async function typeInvitee(name, phone) {
  await pressControl('Type a mobile number');
  await fillField('Name', name);
  await fillField('Mobile number', phone);
  await pressControl('Add to the game');
}
