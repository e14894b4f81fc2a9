import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { createFakeServices } from '@/dev/fakes/fake-services';
import { createDocumentStorage } from '@/lib/storage/document-storage';

import { createCustomer, createDocument, NOW } from './factories';
import { flushUpdates, pressControl, TAB_TRANSITION_MS } from './screen-actions';

async function launchApp(services) {
  const hideSplashScreen = jest.spyOn(services.systemUi, 'hideSplashScreen').mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalled());
  await flushUpdates(TAB_TRANSITION_MS);
}

/**
 * Launches the whole app on fakes. A null document is a fresh install, and prepareServices runs
 * after the document is stored and before the launch.
 */
export async function renderApp({
  document = createDocument(),
  now = NOW,
  region = undefined,
  prepareServices = undefined,
} = {}) {
  const services = createFakeServices({ now, region, platform: Platform.OS });
  if (document) await createDocumentStorage(services.keyValueStore).saveDocument(document);
  await prepareServices?.(services);
  await launchApp(services);

  return {
    services,
    readSavedDocument: () => createDocumentStorage(services.keyValueStore).loadDocument(),

    async restartApp() {
      screen.unmount();
      services.keyValueStore.restartProcess();
      await launchApp(services);
    },

    async setNow(nextNow) {
      await act(async () => services.clock.setNow(nextNow));
      await flushUpdates();
    },

    /** Opens the DateField or TimeField with this label and selects value, a Date. */
    async pickDateTime(label, value) {
      await pressControl(new RegExp(`^${label}, `));
      await act(async () => services.views.selectDateTime(value));
      if (Platform.OS === 'ios') await pressControl('Done');
    },
  };
}

/** Launches the app with one customer, Dana Whitfield. overrides apply to the document. */
export function renderWithCustomer(overrides = {}) {
  return renderApp({ document: createDocument({ customers: [createCustomer()], ...overrides }) });
}
