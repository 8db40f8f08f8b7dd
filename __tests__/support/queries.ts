import { fireEvent, screen } from '@testing-library/react-native';

const DIRECTION_MARKS = '[\\u2066-\\u2069]*';

/** Matches `text` anywhere in an element, ignoring the invisible direction marks in it. */
export function matchText(text) {
  const characters = [...text].map((character) => character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&'));
  return new RegExp(characters.join(DIRECTION_MARKS));
}

export async function findText(text) {
  return (await screen.findAllByText(matchText(text))).at(-1);
}

export function queryText(text) {
  return screen.queryAllByText(matchText(text)).at(-1) ?? null;
}

export async function findControl(name, role = 'button', state = {}) {
  return (await screen.findAllByRole(role, { name: matchText(name), ...state })).at(-1);
}

/** Waits until the control is enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await findControl(name, role, { disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
