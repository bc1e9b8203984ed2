import { createContext, useContext } from 'react';

import type { Services } from '../services/types';
import type { Storage } from '../storage/openStorage';

export interface AppServices extends Services {
  storage: Storage;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices must be called under DataProvider');
  return services;
}
