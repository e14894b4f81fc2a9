import type { IconName } from '@/components/ui/Icon';

/** The screens that the side menu and the Dashboard's shortcuts open. */
export const DESTINATIONS = [
  { route: 'Team', label: 'Team & Trucks', icon: 'truck' },
  { route: 'Items', label: 'Items', icon: 'package' },
  { route: 'PriceList', label: 'Price book', icon: 'book-open' },
  { route: 'Expenses', label: 'Expenses', icon: 'credit-card' },
  { route: 'Reports', label: 'Reports', icon: 'bar-chart-2' },
  { route: 'Settings', label: 'Settings', icon: 'settings' },
] as const satisfies { route: keyof StackParamList; label: string; icon: IconName }[];
