import { registerApp } from '@/bootstrap/register-app';
import { createDeviceServices } from '@/services/device/device-services';

registerApp(createDeviceServices());
