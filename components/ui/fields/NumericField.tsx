import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import type { NumberTextResult } from '@/domain/text/number-text';
import { describeNumberProblem } from '@/lib/error-messages/describe-field-issue';

import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { type FieldProps, useField } from './useField';

export interface NumericFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The form value of blank text. With 0, a zero value is also shown as blank. */
  emptyValue?: 0 | null;
  placeholder?: string;
  suffix?: string;
  isLarge?: boolean;
  autoFocus?: boolean;
}

interface NumberSyntax {
  decimalCount: number;
  maximumText?: string;
  prefix?: string;
  parseText: (text: string) => NumberTextResult;
  formatValue: (value: number) => string;
}

/** The form value is the parsed number, or NaN, which no schema accepts, while the text is invalid. */
export function NumericField<Values extends FieldValues>({
  syntax,
  control,
  name,
  label,
  hint,
  isRequired,
  emptyValue = null,
  ...inputProps
}: NumericFieldProps<Values> & { syntax: NumberSyntax }) {
  const { value, onChange, error, containerRef, inputRef } = useField<
    number | null | undefined,
    Values
  >(control, name);
  const [typedText, setTypedText] = useState<string | null>(null);

  function parseValue(text: string): number | null {
    if (text.trim() === '') return emptyValue;
    const result = syntax.parseText(text);
    return 'value' in result ? result.value : NaN;
  }

  function getText(): string {
    // Typed text is shown only while it matches the value, which other code can also set.
    if (typedText !== null && Object.is(parseValue(typedText), value)) return typedText;
    const isBlank = typeof value !== 'number' || Number.isNaN(value) || value === emptyValue;
    return isBlank ? '' : syntax.formatValue(value);
  }

  function getErrorMessage(): string | undefined {
    if (!error || !Number.isNaN(value)) return error?.message;
    const result = syntax.parseText(typedText ?? '');
    return 'problem' in result ? describeNumberProblem(result.problem, syntax) : error.message;
  }

  function changeText(text: string) {
    setTypedText(text);
    onChange(parseValue(text));
  }

  // On Android, selectTextOnFocus selects again at the next layout, which can follow a typed digit.
  const selectionProps =
    Platform.OS === 'android'
      ? { onFocus: () => inputRef.current?.setSelection(0, getText().length) }
      : { selectTextOnFocus: true };

  return (
    <FieldFrame
      ref={containerRef}
      label={label}
      hint={hint}
      isRequired={isRequired}
      errorMessage={getErrorMessage()}
    >
      <InputBox
        ref={inputRef}
        aria-label={label}
        accessibilityHint={getErrorMessage()}
        inputMode={syntax.decimalCount === 0 ? 'numeric' : 'decimal'}
        {...selectionProps}
        prefix={syntax.prefix}
        value={getText()}
        onChangeText={changeText}
        onBlur={() => setTypedText(Number.isNaN(value) ? typedText : null)}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
