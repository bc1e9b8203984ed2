import type { ScenarioRequest } from '../../../content/levelTypes';
import { type Setting, SETTINGS } from '../../../content/types';
import { addApproach } from '../../layout/carriageway';
import { type Layout, updateProfile } from '../../layout/layout';
import { OFF_EXPRESSWAY, type Scenario } from '../scenario';

/** Enters the setting that the request's variant names, or else `defaultSetting`. */
export function enterSetting(layout: Layout, { variant }: ScenarioRequest, defaultSetting: Setting): void {
  const setting = SETTINGS.find((name) => name === variant) ?? defaultSetting;
  updateProfile(layout, { setting });
}

/** Changes between two settings that share their rules, so it needs no sign. The variant is the new setting. */
export const settingChange: Scenario = {
  eventType: 'sign',
  fit: { settings: OFF_EXPRESSWAY },
  signs: {},
  build(layout, request) {
    enterSetting(layout, request, layout.profile.setting);
    return addApproach(layout).startM;
  },
};
