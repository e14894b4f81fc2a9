import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface SectionCardProps extends PropsWithChildren {
  title: string;
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'onPress'>;
}

export function SectionCard({ title, detail, action, children }: SectionCardProps) {
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="section" role="heading" className="shrink">
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" className="shrink text-right">
            {detail}
          </Text>
        ) : null}
        {action && <Button variant="link" size="small" className="-my-3 justify-end" {...action} />}
      </View>
      {children}
    </Card>
  );
}
