import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

interface SystemDialogAction {
  label: string;
  isDestructive?: boolean;
  /** An action with a handler leaves the dialog open. */
  onPress?: () => void;
}

export interface SystemDialogRequest {
  title: string;
  content: ReactNode;
  actions: SystemDialogAction[];
}

interface SystemNotice {
  title: string;
  body: string;
  onPress?: () => void;
}

const NOTICE_DURATION_MS = 6000;

/** What the phone's operating system would draw over the app. */
export const systemOverlayStore = createStore<{
  dialogs: (SystemDialogRequest & {
    key: string;
    closeDialog: (actionIndex: number | null) => void;
  })[];
  notice: SystemNotice | null;
}>(() => ({ dialogs: [], notice: null }));

/** Resolves to the index of the action that closed the dialog, or null after Escape. */
export function showSystemDialog(request: SystemDialogRequest) {
  return new Promise<number | null>((resolve) => {
    const key = crypto.randomUUID();
    function closeDialog(actionIndex: number | null) {
      systemOverlayStore.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((dialog) => dialog.key !== key),
      }));
      resolve(actionIndex);
    }
    systemOverlayStore.setState(({ dialogs }) => ({
      dialogs: [...dialogs, { ...request, key, closeDialog }],
    }));
  });
}

export function showSystemNotice(notice: SystemNotice) {
  systemOverlayStore.setState({ notice });
  setTimeout(() => {
    if (systemOverlayStore.getState().notice === notice) hideSystemNotice();
  }, NOTICE_DURATION_MS);
}

export function hideSystemNotice() {
  systemOverlayStore.setState({ notice: null });
}
