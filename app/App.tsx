import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ClockProvider } from '@/context/ClockProvider';
import { FormatterProvider } from '@/context/FormatterProvider';
import { OverlayProvider } from '@/context/OverlayProvider';
import { ServicesContext } from '@/context/services-context';
import { StoreProvider } from '@/context/StoreProvider';
import type { Services } from '@/services/services';

import { AppContent } from './AppContent';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider>
              <ClockProvider>
                <FormatterProvider>
                  <OverlayProvider>
                    <AppContent />
                  </OverlayProvider>
                </FormatterProvider>
              </ClockProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
