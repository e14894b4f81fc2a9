import { Keyboard } from 'react-native';

import { type SheetRequest, useOverlayStore } from '@/context/OverlayProvider';

export function useSheet() {
  const store = useOverlayStore();
  return {
    showSheet(request: SheetRequest) {
      Keyboard.dismiss();
      store.getState().showSheet(request);
    },
    isSheetOpen: () => store.getState().sheet?.isOpen === true,
    closeSheet: () => store.getState().closeSheet(),
  };
}
