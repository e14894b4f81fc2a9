import type { FieldValues } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';
import { type FieldProps, useField } from './useField';

/** The keyboard, capitalization and autofill of each kind of text. */
const KINDS = {
  text: { autoCapitalize: 'sentences' },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  title: { autoCapitalize: 'words', autoCorrect: false },
  phone: { icon: 'phone', inputMode: 'tel', autoComplete: 'tel' },
  email: {
    icon: 'mail',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
    autoComplete: 'email',
  },
  address: { icon: 'map-pin', autoCapitalize: 'words', autoComplete: 'street-address' },
  url: { icon: 'link', inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  notes: { autoCapitalize: 'sentences', multiline: true },
} satisfies Record<string, Partial<InputBoxProps>>;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  kind?: keyof typeof KINDS;
  placeholder?: string;
  autoFocus?: boolean;
  hasNextInput?: boolean;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  kind = 'text',
  placeholder,
  autoFocus,
  hasNextInput,
  ...frameProps
}: TextFieldProps<Values>) {
  const { value, onChange, error, containerRef, inputRef } = useField<string, Values>(
    control,
    name,
  );

  return (
    <FieldFrame ref={containerRef} errorMessage={error?.message} {...frameProps}>
      <InputBox
        ref={inputRef}
        aria-label={frameProps.label}
        accessibilityHint={error?.message}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        autoFocus={autoFocus}
        hasNextInput={hasNextInput}
        isInvalid={Boolean(error)}
        {...KINDS[kind]}
      />
    </FieldFrame>
  );
}
