import type { FleetErrors } from '@/domain/errors/fleet-errors';

import type { MessageTable } from './message-table';

export const fleetMessages: MessageTable<FleetErrors> = {
  itemNotSellable: () => 'Only an item kept for resale or recycling can be sold.',
  itemAlreadySold: () => 'This item is sold. Mark it unsold first.',
};
