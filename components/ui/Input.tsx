import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/context/ThemeProvider';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '@/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  /** Uses the size of a form's main amount. */
  isLarge?: boolean;
}

/** A text input in the app's font, without a frame. */
export function Input({ isLarge = false, ...props }: InputProps) {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.brand}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className="min-w-0 flex-1 self-stretch py-3 outline-none"
      style={{
        color: colors.foreground,
        fontFamily: isLarge ? FONT_FAMILIES.extrabold : FONT_FAMILIES.regular,
        fontSize: isLarge ? 24 : 16,
        minHeight: props.multiline ? 84 : undefined,
        textAlignVertical: props.multiline ? 'top' : 'center',
      }}
      {...props}
    />
  );
}
