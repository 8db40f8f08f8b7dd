import { waitFor } from '@testing-library/react-native';

import { findText, pressControl } from './queries';
import { server } from './realServer';

/** Waits until the app has opened the hosted card form, then submits it. */
export async function submitOpenCardForm(device, outcome = 'approved') {
  await waitFor(() => expect(device.openPageUrl).not.toBeNull());
  await server.submitCardForm(device.openPageUrl, outcome);
}

/** Pays `amount`, such as "₪62.50", with a new card, and continues past the success state. */
export async function payThroughScreen(device, amount = '₪') {
  await pressControl('New card', 'radio');
  await pressControl(`Pay ${amount}`);
  await submitOpenCardForm(device);
  await findText('Payment complete');
  await pressControl('Continue');
}
