import {registerRootComponent} from 'expo';

import {App} from '@/components/root/App';
import {createDeviceServices} from '@/services/device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
