import { fireEvent, screen, within } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { flushUpdates } from './renderApp';

async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
  // A navigation mounts a screen, whose queries start only then.
  await flushUpdates();
}

/** An open dialog or sheet covers the rest of the screen. */
export function getButton(name) {
  const overlay = screen.queryByTestId('overlay');
  return (overlay ? within(overlay) : screen).getByRole('button', { name });
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

/** Takes the last match, which for a year is the end of the range. */
export function chooseOption(name) {
  return pressElement(screen.getAllByRole('radio', { name }).at(-1));
}

export function toggleCheckbox(name) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export function toggleSwitch(name) {
  return pressElement(screen.getByRole('switch', { name }));
}

export function openTab(name) {
  return pressElement(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));
}

export function getInput(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

export function typeText(label, text) {
  fireEvent.changeText(getInput(label), text);
}

/** Types each part of `date`, which is `YYYY-MM-DD` or `MM-DD`, into the date field `label`. */
export function typeDate(label, date) {
  const [day, month, year] = date.split('-').reverse();
  typeText(`${label}, Day`, day);
  typeText(`${label}, Month`, month);
  if (year) typeText(`${label}, Year`, year);
}

/** Returns the parts of the date field `label`, joined as year-month-day. */
export function getTypedDate(label) {
  return ['Year', 'Month', 'Day']
    .map((part) => getInput(`${label}, ${part}`).props.value)
    .join('-');
}

/** Chooses `date` in the platform's picker. Resolves to the options that the native side received. */
export async function pickNativeDate(label, date) {
  const timestamp = Date.parse(`${date}T12:00:00Z`);
  const buttonName = `${label}, choose from a calendar`;

  if (Platform.OS === 'android') {
    const { open } = NativeModules.RNCDatePicker;
    open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp, utcOffset: 0 });
    await pressButton(buttonName);
    return open.mock.lastCall[0];
  }
  await pressButton(buttonName);
  const picker = screen.getByTestId('native-date-picker');
  const options = picker.props;
  fireEvent(picker, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
  await pressButton('Done');
  return options;
}

/** Returns the accessible names of the buttons that match `pattern`, in screen order. */
export function listButtonNames(pattern, scope = screen) {
  return scope
    .queryAllByRole('button', { name: pattern })
    .map((button) => button.props.accessibilityLabel);
}

/** Runs the Delete action that a screen reader offers on a row. */
export async function requestRowDeletion(name) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await flushUpdates();
}
