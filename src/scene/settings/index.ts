import type { Setting } from '../../content/types';
import type { SettingScenery } from '../world/types';
import { city } from './city/city';
import { mountain } from './mountain/mountain';

export const SETTING_SCENERY: Record<Setting, SettingScenery> = {
  city,
  suburb: city,
  rural: city,
  mountain,
  expressway: city,
};
