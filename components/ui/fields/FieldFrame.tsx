import type { PropsWithChildren, Ref } from 'react';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name="alert-circle" color="danger" size={16} />
      </View>
      <Text variant="control" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

interface FieldFrameProps extends PropsWithChildren {
  ref?: Ref<View>;
  label: string;
  hint?: string;
  isRequired?: boolean;
  errorMessage?: string;
}

/** The label above a control, and the error or hint below it. */
export function FieldFrame({
  ref,
  label,
  hint,
  isRequired,
  errorMessage,
  children,
}: FieldFrameProps) {
  return (
    <View ref={ref} collapsable={false} className="gap-2">
      <Text variant="label" aria-hidden>
        {isRequired ? `${label} *` : label}
      </Text>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}
