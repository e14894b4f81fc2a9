import './global.css';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { createDeviceServices } from '@/services/device/device-services';

const services = createDeviceServices();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
