import { type PropsWithChildren, useEffect, useState } from 'react';

import { type AppStore, createAppStore } from '@/store/app-store';

import { createRequiredContext } from './required-context';
import { useServices } from './services-context';

const [StoreContext, useAppStore] = createRequiredContext<AppStore>('StoreContext');
export { useAppStore };

export function StoreProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    void store.getState().loadDocument();
  }, [store]);

  return <StoreContext value={store}>{children}</StoreContext>;
}
