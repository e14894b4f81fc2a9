import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { ColorName } from '@/theme';

import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { hasSpaceBesideTitle } from './row-layout';
import { Text } from './Text';

interface RowProps {
  title: string;
  titleColor?: ColorName;
  /** Shows the whole title, however long. */
  isTitleUnlimited?: boolean;
  detail?: string;
  /** Shortens detail in the middle, so that both of its ends stay on one line. */
  isDetailSingleLine?: boolean;
  /** An Avatar, IconCircle or thumbnail. */
  leading?: ReactNode;
  /** Usually a formatted amount. */
  value?: string;
  valueColor?: ColorName;
  badge?: BadgeProps;
  /** Replaces the chevron that a pressable row without value or badge shows. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

function RowContent({
  title,
  titleColor,
  isTitleUnlimited,
  detail,
  isDetailSingleLine,
  leading,
  value,
  valueColor,
  badge,
  trailing,
  onPress,
}: RowProps) {
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const isStacked =
    isLargeText ||
    !hasSpaceBesideTitle(width, { hasLeading: Boolean(leading), value, badgeLabel: badge?.label });
  const lineLimit = isLargeText ? 4 : 2;
  const detailProps =
    isDetailSingleLine && !isLargeText
      ? ({ numberOfLines: 1, ellipsizeMode: 'middle' } as const)
      : { numberOfLines: lineLimit };
  const summary = Boolean(value || badge) && (
    <View
      className={
        isStacked ? 'flex-row flex-wrap items-center gap-2 pt-1' : 'max-w-[60%] items-end gap-1'
      }
    >
      {value ? (
        <Text variant="strong" color={valueColor} isTabular>
          {value}
        </Text>
      ) : null}
      {badge && <Badge {...badge} />}
    </View>
  );
  const chevron = onPress && !summary && <Icon name="chevron-right" color="muted" />;

  return (
    <View className="min-h-11 flex-row items-center gap-3">
      {leading}
      <View className="flex-1 gap-0.5">
        <Text
          variant="row"
          color={titleColor}
          numberOfLines={isTitleUnlimited ? undefined : lineLimit}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" {...detailProps}>
            {detail}
          </Text>
        ) : null}
        {isStacked && summary}
      </View>
      {!isStacked && summary}
      {trailing === undefined ? chevron : trailing}
    </View>
  );
}

/** A row inside a card or sheet. */
export function Row(props: RowProps) {
  const { onPress, accessibilityLabel } = props;
  if (!onPress) return <RowContent {...props} />;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="active:opacity-60"
    >
      <RowContent {...props} />
    </Pressable>
  );
}

/** A row that is its own card, as in a list of records. */
export function CardRow(props: RowProps) {
  return (
    <Card className="py-3.5" onPress={props.onPress} accessibilityLabel={props.accessibilityLabel}>
      <RowContent {...props} />
    </Card>
  );
}
