import { use, useEffect, useRef } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import { ScrollToFieldContext } from './scroll-to-field-context';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  isRequired?: boolean;
}

/**
 * Binds a component to one form value. When it is the first invalid field, the view given
 * containerRef scrolls into view and the input given inputRef receives focus.
 */
export function useField<Value, Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPath<Values>,
) {
  const { field, fieldState } = useController({ control, name });
  const { ref: registerElement, value, onChange } = field;
  const scrollToField = use(ScrollToFieldContext);
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    registerElement({
      focus() {
        if (containerRef.current) scrollToField?.(containerRef.current);
        inputRef.current?.focus();
      },
    });
  });

  return {
    value: value as Value,
    onChange: onChange as (value: Value) => void,
    error: fieldState.error,
    containerRef,
    inputRef,
  };
}
