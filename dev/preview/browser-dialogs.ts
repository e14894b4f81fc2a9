import type { Dialogs } from '@/services/dialogs';

import { showSystemDialog } from './system-overlays';

export const browserDialogs: Dialogs = {
  async confirm({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
    const actions = [{ label: cancelLabel }, { label: confirmLabel, isDestructive }];
    return (await showSystemDialog({ title, content: message, actions })) === 1;
  },
  async alert({ title, message }) {
    await showSystemDialog({ title, content: message, actions: [{ label: 'OK' }] });
  },
};
