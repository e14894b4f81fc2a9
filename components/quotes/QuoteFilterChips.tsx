import { Chip, ChipRow } from '@/components/ui/Chip';
import type { QuoteFilter } from '@/domain/quotes/quote-list';
import { quoteSchema } from '@/domain/schemas/quote';

import { QUOTE_STATUS_BADGES } from './quote-status-badges';

const FILTERS: QuoteFilter[] = ['all', ...quoteSchema.shape.status.options];

interface QuoteFilterChipsProps {
  value: QuoteFilter;
  onChange: (filter: QuoteFilter) => void;
}

export function QuoteFilterChips({ value, onChange }: QuoteFilterChipsProps) {
  return (
    <ChipRow>
      {FILTERS.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={filter === 'all' ? 'All' : QUOTE_STATUS_BADGES[filter].label}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </ChipRow>
  );
}
