import { type MenuItem, useMenu } from '@/components/ui/Menu';
import { useFormatter } from '@/context/FormatterProvider';
import { useServices } from '@/context/services-context';
import { calculateNetDeposit } from '@/domain/billing/balances';
import { getLaterVisits } from '@/domain/jobs/job-series';
import type { Job } from '@/domain/schemas/job';
import { useJobStatusActions } from '@/hooks/jobs/useJobStatusActions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDocumentGetter } from '@/hooks/useDocument';
import { useScreenRequest } from '@/hooks/useScreenResult';

import { getSeriesScopeItems } from '../series-scope-items';

/** Returns a function that asks about the deposit, the series or confirmation, and then cancels. */
export function useJobCancellation(job: Job) {
  const navigation = useAppNavigation();
  const requestResult = useScreenRequest();
  const getDocument = useDocumentGetter();
  const { cancelJob } = useJobStatusActions(job);
  const { formatAmount } = useFormatter();
  const { dialogs } = useServices();
  const showMenu = useMenu();

  function showDepositOptions(deposit: number) {
    const items: MenuItem[] = [
      {
        icon: 'corner-up-left',
        label: 'Refund the deposit',
        detail: 'Give it back, then cancel the job',
        onPress: () => requestResult('RefundForm', { jobId: job.id }, requestCancellation),
      },
      {
        icon: 'file-text',
        label: 'Charge a cancellation fee',
        detail: 'The deposit pays toward the fee’s invoice',
        onPress: () => navigation.navigate('JobFee', { jobId: job.id, kind: 'cancellation' }),
      },
    ];
    const title = `This job holds a ${formatAmount(deposit)} deposit`;
    showMenu(title, items);
  }

  function showScopeOptions(laterVisitCount: number) {
    const items = getSeriesScopeItems(laterVisitCount, cancelJob).map((item) => ({
      ...item,
      isDestructive: true,
    }));
    showMenu('Cancel which visits?', items);
  }

  async function requestCancellation() {
    const document = getDocument();
    const deposit = calculateNetDeposit(document, job.id);
    if (deposit > 0) return showDepositOptions(deposit);
    const laterVisitCount = getLaterVisits(document.jobs, job, 'scheduled').length;
    if (laterVisitCount > 0) return showScopeOptions(laterVisitCount);

    const isConfirmed = await dialogs.confirm({
      title: 'Cancel this job?',
      message: 'Its time is freed up and its reminder is removed. You can put it back later.',
      confirmLabel: 'Cancel job',
      cancelLabel: 'Keep job',
      isDestructive: true,
    });
    if (isConfirmed) await cancelJob('single');
  }

  return requestCancellation;
}
