import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from './required-context';

const DOUBLE_TAP_INTERVAL_MS = 400;

export interface SheetRequest {
  title: string;
  /** Rendered outside the calling screen, so it does not receive later props or form context. */
  content: ReactNode;
}

export interface ToastRequest {
  message: string;
  tone: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

interface OverlayState {
  /** A sheet stays mounted, with isOpen false, during its closing animation. */
  sheet: (SheetRequest & { key: number; isOpen: boolean }) | null;
  toast: (ToastRequest & { key: number }) | null;
  /** The height of the footer that was focused last. */
  footerHeight: number;
  isFooterLocked: boolean;
  /** Makes footers ignore touches for DOUBLE_TAP_INTERVAL_MS. */
  lockFooter(): void;
  showSheet(request: SheetRequest): void;
  closeSheet(): void;
  removeSheet(key: number): void;
  showToast(request: ToastRequest): void;
  hideToast(): void;
}

function createOverlayStore() {
  let lastKey = 0;
  return createStore<OverlayState>((setState) => ({
    sheet: null,
    toast: null,
    footerHeight: 0,
    isFooterLocked: false,
    lockFooter() {
      setState({ isFooterLocked: true });
      setTimeout(() => setState({ isFooterLocked: false }), DOUBLE_TAP_INTERVAL_MS);
    },
    showSheet: (request) => setState({ sheet: { ...request, key: ++lastKey, isOpen: true } }),
    closeSheet: () => setState(({ sheet }) => ({ sheet: sheet && { ...sheet, isOpen: false } })),
    removeSheet: (key) => setState(({ sheet }) => ({ sheet: sheet?.key === key ? null : sheet })),
    showToast: (request) => setState({ toast: { ...request, key: ++lastKey } }),
    hideToast: () => setState({ toast: null }),
  }));
}

const [OverlayContext, useOverlayStore] =
  createRequiredContext<StoreApi<OverlayState>>('OverlayContext');
export { useOverlayStore };

export function OverlayProvider({ children }: PropsWithChildren) {
  const [store] = useState(createOverlayStore);
  return <OverlayContext value={store}>{children}</OverlayContext>;
}
