import type { ComponentType, Ref } from 'react';

import type { ColorScheme } from '@/theme';

export interface DateTimeRequest {
  mode: 'date' | 'time';
  value: Date;
}

export interface InlineDateTimePickerProps extends DateTimeRequest {
  onChange: (value: Date) => void;
  colorScheme: ColorScheme;
  accentColor: string;
}

/** Android presents its own dialog. iOS has an inline view, which the app puts in a sheet. */
export type DateTimePicker =
  | { presentation: 'dialog'; open(request: DateTimeRequest): Promise<Date | null> }
  | { presentation: 'inline'; View: ComponentType<InlineDateTimePickerProps> };

export interface HtmlPreviewProps {
  html: string;
  accessibilityLabel: string;
}

export interface SignaturePadHandle {
  clear(): void;
}

export interface SignaturePadProps {
  ref?: Ref<SignaturePadHandle>;
  /** Called after each stroke with the whole drawing as a base64 PNG. */
  onChange: (base64: string) => void;
}

/** Unstyled views that exist only on a phone. HtmlPreview and SignaturePad fill their parent. */
export interface DeviceViews {
  dateTimePicker: DateTimePicker;
  HtmlPreview: ComponentType<HtmlPreviewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
}
