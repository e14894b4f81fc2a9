import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { useFormatter } from '@/context/FormatterProvider';

interface PriceEntryRowProps {
  title: string;
  detail: string;
  price: number | null;
  leading?: ReactNode;
  onPress: () => void;
}

export function PriceEntryRow({ price, ...rowProps }: PriceEntryRowProps) {
  const { formatAmount } = useFormatter();
  return (
    <Row
      value={price === null ? 'Set price' : formatAmount(price)}
      valueColor={price === null ? 'link' : 'foreground'}
      {...rowProps}
    />
  );
}
