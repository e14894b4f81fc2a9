import { useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RecordForm } from '@/hooks/useRecordForm';

import { DiscardGuard } from './DiscardGuard';
import { ScrollToFieldContext } from './fields/scroll-to-field-context';
import { Footer } from './Footer';
import { Screen, type ScreenProps } from './Screen';

/** The space kept below a focused input, which holds its error message. */
const KEYBOARD_MARGIN = 48;
/** A footer above this fraction of the window's height would, with the keyboard, hide the input. */
const MAX_STICKY_FOOTER_FRACTION = 0.25;

interface FormScreenProps<Values extends FieldValues> extends Omit<ScreenProps, 'isTab'> {
  form: RecordForm<Values>;
}

/** A scrolling form whose focused field and footer stay above the keyboard. */
export function FormScreen<Values extends FieldValues>({
  form,
  footer,
  children,
  ...screenProps
}: FormScreenProps<Values>) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterSticky = footerHeight <= useWindowDimensions().height * MAX_STICKY_FOOTER_FRACTION;

  function scrollToField(field: View) {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - 16) }),
    );
  }

  return (
    <Screen {...screenProps}>
      <DiscardGuard form={form} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={(isFooterSticky ? footerHeight : 0) + KEYBOARD_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={{ flex: 1 }}
      >
        <View ref={contentRef} className="gap-4 px-5 pb-6 pt-4">
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        enabled={isFooterSticky}
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <Footer>{footer}</Footer>
      </KeyboardStickyView>
    </Screen>
  );
}
