import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Platform, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { renderApp } from '@/test/helpers/render-app';
import { pressControl, typeText } from '@/test/helpers/screen-actions';

async function renderCustomerForm() {
  await renderApp();
  await pressControl('Add your first customer');
}

test('the return key of an input that another follows moves the focus', async () => {
  await renderCustomerForm();

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test('a number pad has a Done key', async () => {
  await renderCustomerForm();

  expect(screen.getByLabelText('Payment terms')).toHaveProp('enterKeyHint', 'done');
});

test('focusing a number selects it, without selectTextOnFocus on Android', async () => {
  const setSelection = jest.fn();
  Object.assign(TextInput.prototype, { setSelection });
  await renderCustomerForm();
  await typeText('Payment terms', '30');
  const input = screen.getByLabelText('Payment terms');

  fireEvent(input, 'focus');

  expect([input.props.selectTextOnFocus, setSelection.mock.calls]).toEqual(
    Platform.select({ ios: [true, []], android: [undefined, [[0, 2]]] }),
  );
});

test('a switch is named by the prop that a phone reads', async () => {
  await renderCustomerForm();

  expect(screen.getByRole('switch')).toHaveProp('accessibilityLabel', 'Tax exempt');
});

test('a field error is announced', async () => {
  await renderCustomerForm();

  await pressControl('Save customer');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Please fill this in.',
  );
});

test.each([
  [0.2, true],
  [0.3, false],
])('a footer of %d of the window’s height has sticky %s', async (fraction, isSticky) => {
  await renderCustomerForm();
  const footer = screen.UNSAFE_root.findAll(({ props }) => props.offset && props.onLayout)[0];

  const layout = { height: Dimensions.get('window').height * fraction };
  act(() => footer.props.onLayout({ nativeEvent: { layout } }));

  expect(footer.props.enabled).toBe(isSticky);
});

test('a sheet that was closed before its first layout closes again once it opens', async () => {
  await renderApp();
  await pressControl('Schedule');
  await pressControl('Truck, All trucks');
  await pressControl('Close');
  const forceClose = jest.spyOn(BottomSheet.prototype, 'forceClose');

  act(() => screen.UNSAFE_getByType(BottomSheet).props.onChange(0));

  expect(forceClose).toHaveBeenCalledTimes(1);
});

test('the time picker opens on a date of the current year', async () => {
  const { services } = await renderApp();
  const { dateTimePicker } = services.views;
  const openDialog = dateTimePicker.open && jest.spyOn(dateTimePicker, 'open');
  await pressControl('Schedule');
  await pressControl('New job');

  await pressControl(/^Start time, /);

  const request =
    openDialog?.mock.calls[0][0] ?? screen.UNSAFE_getByType(dateTimePicker.View).props;
  expect(request.value.getFullYear()).toBe(2027);
});
