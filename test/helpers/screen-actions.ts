import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { waitInAct } from './act-scope';

const PRESSABLE_ROLES = /^(button|tab|radio|checkbox)$/;
/** The tab navigator sets state in a timer shortly after it mounts or changes tab. */
export const TAB_TRANSITION_MS = 40;

let pressCount = 0;

/** Lets pending promises and the renders that follow them finish. */
export async function flushUpdates(delayMs = 0) {
  await waitInAct(delayMs);
}

/** Presses the one visible button, tab or chip whose accessible name or text matches name. */
export async function pressControl(name) {
  const element = await screen.findByRole(PRESSABLE_ROLES, { name });
  pressCount++;
  fireEvent.press(element);
  await flushUpdates();
}

/** Presses a button twice before any promise of the first press settles. */
export async function pressControlTwice(name) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

/** Returns the number of calls to pressControl that performFlow made. */
export async function countPresses(performFlow) {
  const initialPressCount = pressCount;
  await performFlow();
  return pressCount - initialPressCount;
}

export async function pressMenuItem(name) {
  await pressControl('More actions');
  await pressControl(name);
}

export async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
  await flushUpdates(TAB_TRANSITION_MS);
}

/** Replaces the text of the input whose label is label. */
export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function toggleSwitch(label) {
  const element = await screen.findByRole('switch', { name: label });
  fireEvent(element, 'valueChange', !(element.props.value ?? element.props.on));
  await flushUpdates();
}

/** Selects an option of a ChoiceField by the option's value. */
export async function chooseOption(label, value) {
  if (Platform.OS === 'ios') await pressControl(new RegExp(`^${label}, `));
  const picker = screen
    .UNSAFE_getAllByProps(Platform.OS === 'ios' ? { accessibilityLabel: label } : { prompt: label })
    .findLast(({ props }) => props.onValueChange && Array.isArray(props.children));
  const index = picker.props.children.findIndex((item) => item.props.value === value);
  if (index === -1) throw new Error(`${label} has no option with value ${value}`);
  await act(async () => picker.props.onValueChange(value, index));
  if (Platform.OS === 'ios') await pressControl('Done');
}
