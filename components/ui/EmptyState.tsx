import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  hint: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, illustration, title, hint, action, children }: EmptyStateProps) {
  return (
    <View className={illustration ? 'items-center gap-4 py-2' : 'items-center gap-4 px-4 py-12'}>
      {illustration}
      {icon && <IconCircle icon={icon} size={72} />}
      <View className="gap-1 self-stretch">
        <Text variant="section" role="heading" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {hint}
        </Text>
      </View>
      {action && <Button className="px-6" {...action} />}
      {children}
    </View>
  );
}

interface NoMatchStateProps {
  /** Names the search or filter, such as `No customers match “zz”.` */
  hint: string;
  clearLabel: string;
  onClear: () => void;
}

export function NoMatchState({ hint, clearLabel, onClear }: NoMatchStateProps) {
  const action = { label: clearLabel, variant: 'secondary', onPress: onClear } as const;
  return <EmptyState icon="search" title="Nothing found" hint={hint} action={action} />;
}
