import { useState } from 'react';

import { useServices } from '@/context/services-context';

/** Fixes a new record's id when its form opens, so a repeated submit cannot add it twice. */
export function useRecordId(existingId?: string): string {
  const { createId } = useServices();
  const [recordId] = useState(() => existingId ?? createId());
  return recordId;
}
