import { registerApp } from '@/root/registerApp';
import { createDeviceServices } from '@/services/createDeviceServices';

registerApp(createDeviceServices(process.env.EXPO_PUBLIC_API_URL));
