import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

import type {
  DeviceViews,
  HtmlPreviewProps,
  InlineDateTimePickerProps,
  SignaturePadProps,
} from '@/services/device-views';

import { FAKE_IMAGE_BASE64 } from './fake-pickers';
import type { FakePlatform } from './fake-platform';

interface FakeViews extends DeviceViews {
  /** The HTML of each HtmlPreview that was shown. */
  previewedHtml: string[];
  /** Changes the open picker. iOS then needs "Done"; on Android, null dismisses the dialog. */
  selectDateTime(value: Date | null): void;
}

export function createFakeViews(platform: FakePlatform) {
  let dateTimeListener: ((value: Date | null) => void) | null = null;

  function openDialog() {
    return new Promise<Date | null>((resolve) => (dateTimeListener = resolve));
  }

  function attachInlinePicker(onChange: (value: Date) => void) {
    dateTimeListener = (nextValue) => nextValue && onChange(nextValue);
  }

  function InlinePicker({ mode, onChange }: InlineDateTimePickerProps) {
    useEffect(() => attachInlinePicker(onChange));
    return <View accessible aria-label={mode === 'date' ? 'Date picker' : 'Time picker'} />;
  }

  function HtmlPreview({ html, accessibilityLabel }: HtmlPreviewProps) {
    useEffect(() => void views.previewedHtml.push(html), [html]);
    return <View accessible aria-label={accessibilityLabel} />;
  }

  function SignaturePad({ ref, onChange }: SignaturePadProps) {
    useImperativeHandle(ref, () => ({ clear() {} }));
    return (
      <Pressable
        role="button"
        aria-label="Draw signature"
        onPress={() => onChange(FAKE_IMAGE_BASE64)}
      />
    );
  }

  const views: FakeViews = {
    dateTimePicker:
      platform === 'ios'
        ? { presentation: 'inline', View: InlinePicker }
        : { presentation: 'dialog', open: openDialog },
    HtmlPreview,
    SignaturePad,
    previewedHtml: [],
    selectDateTime(value) {
      if (!dateTimeListener) throw new Error('selectDateTime was called without an open picker');
      dateTimeListener(value);
    },
  };
  return views;
}
