import type { FleetErrors } from '@/domain/errors/fleet-errors';

import type { MessageTable } from './message-table';

export const fleetMessages: MessageTable<FleetErrors> = {};
