import type { BadgeProps } from '@/components/ui/Badge';
import type { QuoteStatus } from '@/domain/schemas/quote';

export const QUOTE_STATUS_BADGES: Record<QuoteStatus, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'warning' },
  converted: { label: 'Converted', tone: 'success' },
};
