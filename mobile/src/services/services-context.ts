import { createContext, use } from 'react';

import type { DeviceServices } from './device-services';

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useDeviceServices requires a ServicesContext provider');
  return services;
}
