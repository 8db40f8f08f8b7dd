import { registerRootComponent } from 'expo';

import { createApp } from '@/bootstrap/createApp';
import { routeContext } from '@/bootstrap/routeContext';
import { createDeviceServices } from '@/device/createDeviceServices';

registerRootComponent(createApp(createDeviceServices(), routeContext));
