import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppErrorBoundary } from '@/components/recovery/AppErrorBoundary';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useOverlayStore } from '@/context/OverlayProvider';
import { useServices } from '@/context/services-context';
import { useAppStore } from '@/context/StoreProvider';
import { ThemeProvider } from '@/context/ThemeProvider';
import { useAppFonts } from '@/hooks/useAppFonts';

import { RootNavigator } from './navigation/RootNavigator';

/** Renders nothing, behind the splash screen, until the document and the fonts have loaded. */
export function AppContent() {
  const { systemUi } = useServices();
  const status = useStore(useAppStore(), (state) => state.status);
  const replacementCount = useStore(useAppStore(), (state) => state.replacementCount);
  const appearance = useStore(useAppStore(), (state) => state.document?.profile.appearance);
  const isSheetOpen = useStore(useOverlayStore(), (state) => state.sheet?.isOpen ?? false);
  const areFontsSettled = useAppFonts();
  const isLoaded = areFontsSettled && status !== 'loading';

  useEffect(() => {
    if (isLoaded) systemUi.hideSplashScreen();
  }, [isLoaded, systemUi]);

  if (!isLoaded) return null;
  return (
    <ThemeProvider appearance={appearance ?? 'system'}>
      <AppErrorBoundary>
        <View aria-hidden={isSheetOpen} collapsable={false} className="flex-1">
          {/* A replaced document invalidates the record ids in the navigation state. */}
          <RootNavigator key={`${status}:${replacementCount}`} status={status} />
        </View>
        <SheetHost />
      </AppErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}
