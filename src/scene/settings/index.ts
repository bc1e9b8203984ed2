import type { Setting } from '../../content/types';
import type { SettingScenery } from '../world/types';
import { city } from './city/city';
import { expressway } from './expressway/expressway';
import { mountain } from './mountain/mountain';
import { rural } from './rural/rural';
import { suburb } from './suburb/suburb';

export const SETTING_SCENERY: Record<Setting, SettingScenery> = {
  city,
  suburb,
  rural,
  mountain,
  expressway,
};
