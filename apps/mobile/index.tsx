import { registerRootComponent } from 'expo';
import { createDeviceServices } from './src/platform/device-services';
import { Root } from './src/root';

const services = createDeviceServices();

registerRootComponent(() => <Root services={services} />);
