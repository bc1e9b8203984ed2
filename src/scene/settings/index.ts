import type { Setting } from '../../content/types';
import type { SettingScenery } from '../world/types';
import { city } from './city/city';

export const SETTING_SCENERY: Record<Setting, SettingScenery> = {
  city,
  suburb: city,
  rural: city,
  mountain: city,
  expressway: city,
};
