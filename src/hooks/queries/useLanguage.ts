import type { Language } from '../../storage/types';
import { useServices } from '../useServices';
import { useSettings } from './useSettings';

/** The chosen language, or the device's. */
export function useLanguage(): Language {
  const { getDeviceLanguage } = useServices();
  return useSettings().language ?? getDeviceLanguage();
}
