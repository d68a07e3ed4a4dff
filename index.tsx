import {registerRootComponent} from 'expo';

import {App} from '@/components/root/App';
import {createDeviceServices} from '@/services/device/createDeviceServices';
import {registerWidgetRefreshTask} from '@/tasks/widgetRefreshTask';

const services = createDeviceServices();

registerWidgetRefreshTask(services);
registerRootComponent(() => <App services={services} />);
