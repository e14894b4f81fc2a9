import { type PropsWithChildren, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRequiredContext } from '@/context/required-context';

const [AddButtonContext, useAddButtonStore] =
  createRequiredContext<StoreApi<{ isHidden: boolean }>>('AddButtonContext');
export { useAddButtonStore };

/** Connects a screen's list to its add button, without re-rendering the screen on scroll. */
export function AddButtonProvider({ children }: PropsWithChildren) {
  const [store] = useState(() => createStore(() => ({ isHidden: false })));
  return <AddButtonContext value={store}>{children}</AddButtonContext>;
}
