import { type PropsWithChildren, type Ref, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';

export function FieldError({ message }: { message: string | undefined }) {
  // iOS has no live regions, and the alert role does not announce on either platform.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5">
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
      <Text variant="label">{isRequired ? `${label} *` : label}</Text>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? <Text variant="detail">{hint}</Text> : null}
    </View>
  );
}
