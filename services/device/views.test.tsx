import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { US_REGION } from '@/dev/fakes/fake-services';

import { createDateTimePicker } from './date-time-picker';
import { HtmlPreview } from './HtmlPreview';
import { SignaturePad } from './SignaturePad';

const mockInjectJavaScript = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webview', () => ({
  WebView({ ref, ...props }) {
    const { createElement, useImperativeHandle } = jest.requireActual('react');
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return createElement('WebView', props);
  },
}));

const REQUEST = { mode: 'date', value: new Date(2027, 2, 23) };
const PICKED_DATE = new Date(2027, 2, 24);
const getWebView = () => screen.UNSAFE_getByType('WebView');

if (Platform.OS === 'ios') {
  test('the inline picker reports the picked date', () => {
    const { View: PickerView } = createDateTimePicker(US_REGION);
    const onChange = jest.fn();
    render(<PickerView {...REQUEST} onChange={onChange} colorScheme="dark" accentColor="green" />);

    fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
  });
} else {
  test.each([
    ['onValueChange', PICKED_DATE],
    ['onDismiss', null],
    ['onError', null],
  ])('the picker dialog resolves after %s', async (callbackName, expected) => {
    DateTimePickerAndroid.open.mockImplementation((props) => props[callbackName]({}, PICKED_DATE));

    expect(await createDateTimePicker(US_REGION).open(REQUEST)).toBe(expected);
  });
}

test('the HTML preview runs no script and follows no link', () => {
  render(<HtmlPreview html="<p>" accessibilityLabel="Quote" />);

  const { javaScriptEnabled, onShouldStartLoadWithRequest } = getWebView().props;

  expect(javaScriptEnabled).toBe(false);
  expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com' })).toBe(false);
});

test('the signature pad reports the drawing as base64 after a stroke', () => {
  const onChange = jest.fn();
  render(<SignaturePad onChange={onChange} />);

  fireEvent(getWebView(), 'message', { nativeEvent: { data: 'END' } });
  fireEvent(getWebView(), 'message', { nativeEvent: { data: 'data:image/png;base64,AP8Q' } });

  expect(mockInjectJavaScript).toHaveBeenCalledWith('readSignature();true;');
  expect(onChange).toHaveBeenCalledWith('AP8Q');
});
