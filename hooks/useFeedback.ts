import { useFormatter } from '@/context/FormatterProvider';
import { useOverlayStore } from '@/context/OverlayProvider';
import { useServices } from '@/context/services-context';
import { describeError } from '@/lib/error-messages/describe-error';

type Action = () => Promise<unknown>;

export interface SuccessOptions {
  successMessage?: string;
  onUndo?: Action;
}

/** Reports the outcome of an action with a toast and a haptic. */
export function useFeedback() {
  const store = useOverlayStore();
  const { haptics } = useServices();
  const formatter = useFormatter();

  function showErrorMessage(message: string) {
    haptics.playFeedback('error');
    store.getState().showToast({ message, tone: 'error' });
  }

  function showError(error: unknown) {
    showErrorMessage(describeError(error, formatter));
  }

  function showSuccess(message: string, onUndo?: Action) {
    const action = onUndo && { label: 'Undo', onPress: () => void onUndo().catch(showError) };
    haptics.playFeedback('success');
    store.getState().showToast({ message, tone: 'success', action });
  }

  /** Resolves to false, after showing the error, when action rejects. */
  async function runAction(action: Action, { successMessage, onUndo }: SuccessOptions = {}) {
    try {
      await action();
    } catch (error) {
      showError(error);
      return false;
    }
    if (successMessage) showSuccess(successMessage, onUndo);
    return true;
  }

  return { runAction, showSuccess, showError, showErrorMessage };
}
