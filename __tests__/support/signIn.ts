import { fillField, findControl, findText, pressControl } from './queries';

/** Requests an SMS code on the current screen and enters the one that `server` sent. */
export async function verifyPhoneThroughScreen(server, phone) {
  await fillField('Mobile number', phone);
  await pressControl('Send me a code');
  await findText('Enter your code');
  await fillField('Six-digit code', await server.readSmsCode(phone));
}

/** Chooses Tel Aviv and keeps every other default of profile setup. */
export async function finishProfileSetup() {
  await pressControl('Choose your city');
  await fillField('Search cities', 'Tel Aviv');
  await pressControl('Tel Aviv', 'radio');
  await pressControl('Continue');
  await findText('Your game');
  await pressControl('Continue');
  await pressControl('Start playing');
}

export async function signOutThroughSettings() {
  await pressControl('Sign out');
  await findText('Sign out?');
  await pressControl('Sign out');
  await findControl('Send me a code');
}
