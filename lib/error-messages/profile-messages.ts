import type { ProfileErrors } from '@/domain/errors/profile-errors';

import type { MessageTable } from './message-table';

export const profileMessages: MessageTable<ProfileErrors> = {};
