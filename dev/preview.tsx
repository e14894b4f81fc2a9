import '../global.css';
import './preview/covered-screens.css';
import './preview/fonts.css';
import './preview/switch.css';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '@/app/App';

import { setBrowserAppearance } from './preview/browser-appearance';
import { createBrowserServices } from './preview/browser-services';
import { PhoneFrame } from './preview/PhoneFrame';
import { previewApi } from './preview/preview-api';
import { applyUrlParameters } from './preview/preview-data';
import { SystemOverlays } from './preview/SystemOverlays';

const MIN_FRAMED_WINDOW_WIDTH = 800;

window.preview = previewApi;
// A phone has no landmarks, so the page supplies the one that browsers expect.
document.getElementById('root')?.setAttribute('role', 'main');
setBrowserAppearance('system');
const servicesPromise = applyUrlParameters().then(() =>
  innerWidth < MIN_FRAMED_WINDOW_WIDTH ? createBrowserServices() : null,
);

function Preview() {
  const services = use(servicesPromise);
  if (!services) return <PhoneFrame />;

  return (
    <>
      <App services={services} />
      <SystemOverlays />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <Preview />
  </Suspense>
));
