import { useStore } from 'zustand';

import { useAppStore } from '@/context/StoreProvider';

export function useCommit() {
  return useStore(useAppStore(), (state) => state.commit);
}
