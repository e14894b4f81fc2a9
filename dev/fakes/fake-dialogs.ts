import type { ConfirmRequest, Dialogs } from '@/services/dialogs';

export function createFakeDialogs() {
  const answers: boolean[] = [];
  const confirmations: ConfirmRequest[] = [];
  const alerts: { title: string; message: string }[] = [];
  const dialogs: Dialogs = {
    async confirm(request) {
      confirmations.push(request);
      return answers.shift() ?? true;
    },
    alert: async (request) => void alerts.push(request),
  };

  return {
    ...dialogs,
    confirmations,
    alerts,
    /** Answers the next confirmation. With an empty queue, the user confirms. */
    queueAnswer: (isConfirmed: boolean) => void answers.push(isConfirmed),
  };
}
