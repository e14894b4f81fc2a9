import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { mergeClasses } from '@/components/ui/class-names';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { type FieldProps, useField } from '@/components/ui/fields/useField';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/services-context';
import type { SignaturePadHandle } from '@/services/device-views';
import { COLORS } from '@/theme';

/** The form value is a base64 PNG, or an empty string while nothing is drawn. */
export function SignatureField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const { SignaturePad } = useServices().views;
  const { value, onChange, error } = useField<string, Values>(control, name);
  const padRef = useRef<SignaturePadHandle>(null);

  function clearSignature() {
    padRef.current?.clear();
    onChange('');
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between">
        <Text variant="label">{label}</Text>
        <Button
          variant="link"
          size="small"
          label="Clear"
          accessibilityLabel="Clear signature"
          isDisabled={value === ''}
          className="-my-3 justify-end"
          onPress={clearSignature}
        />
      </View>
      <View
        className={mergeClasses(
          'h-40 overflow-hidden rounded-2xl border',
          error ? 'border-danger' : 'border-border',
        )}
        style={{ backgroundColor: COLORS.light.background }}
      >
        <SignaturePad ref={padRef} onChange={onChange} />
        <View
          className="absolute bottom-9 left-5 right-5 h-px"
          style={{ backgroundColor: COLORS.light.muted, pointerEvents: 'none' }}
        />
      </View>
      <FieldError message={error && 'Sign in the box above.'} />
    </View>
  );
}
