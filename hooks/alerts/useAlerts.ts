import { useToday } from '@/context/ClockProvider';
import { type Alert, findAlerts } from '@/domain/alerts/alerts';

import { useLastBackupAt } from '../backup/useLastBackupAt';
import { useDocument } from '../useDocument';

export function useAlerts(): Alert[] {
  const document = useDocument();
  const today = useToday();
  const lastBackupAt = useLastBackupAt();
  return findAlerts(document, { today, lastBackupAt });
}
