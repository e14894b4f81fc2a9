import { useImperativeHandle, useRef } from 'react';
import SignatureView, { type SignatureViewRef } from 'react-native-signature-canvas';

import { COLORS } from '@/theme';

import type { SignaturePadProps } from '../device-views';

/** Hides the library's own buttons and borders. */
const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ ref, onChange }: SignaturePadProps) {
  const viewRef = useRef<SignatureViewRef>(null);
  useImperativeHandle(ref, () => ({ clear: () => viewRef.current?.clearSignature() }));

  return (
    <SignatureView
      ref={viewRef}
      penColor={COLORS.light.foreground}
      webStyle={WEB_STYLE}
      trimWhitespace
      // On Android this keeps a vertical stroke from scrolling the form.
      nestedScrollEnabled
      onEnd={() => viewRef.current?.readSignature()}
      onOK={(dataUri) => onChange(dataUri.slice(dataUri.indexOf(',') + 1))}
    />
  );
}
