import { useServices } from '@/context/services-context';
import { formatCount } from '@/domain/formatter';
import {
  type AddressChange,
  changeJobAddresses,
  getJobsAtPreviousAddress,
} from '@/domain/jobs/customer-addresses';

import { useCommit } from '../useCommit';
import { useDocumentGetter } from '../useDocument';
import { useFeedback } from '../useFeedback';

/**
 * Returns a function that offers to apply a customer's new address to their unfinished jobs. It
 * asks first, because a customer who moves may still need the pickup at the previous address.
 */
export function useJobAddressPrompt() {
  const { dialogs } = useServices();
  const commit = useCommit();
  const getDocument = useDocumentGetter();
  const { runAction } = useFeedback();

  return async function offerAddressChange(change: AddressChange) {
    const jobCount = getJobsAtPreviousAddress(getDocument(), change).length;
    if (jobCount === 0) return;
    const isConfirmed = await dialogs.confirm({
      title: 'Change the pickup address too?',
      message: `${formatCount(jobCount, 'booked job')} would move to ${change.address}.`,
      confirmLabel: 'Change',
      cancelLabel: 'Leave as booked',
    });
    if (isConfirmed) await runAction(() => commit(changeJobAddresses, change));
  };
}
