import { createCrossSection } from '../../crossSection';
import { addApproach, addRoad, addTaper } from '../../layout/carriageway';
import { type Layout, updateProfile } from '../../layout/layout';
import { addEndOfMinimum, addSpeedLimit } from '../../layout/limits';
import { addSign, createFaces, postSign } from '../../layout/signs';
import type { Scenario } from '../scenario';

const END_KMH = 80;
const IE453A_DISTANCE_M = 500;

/** Brings the limits to those of a country road. */
export function addCountryLimits(layout: Layout): void {
  if (layout.profile.limit.maxKmh > END_KMH) addSpeedLimit(layout, END_KMH);
  const { minKmh } = layout.profile.limit;
  if (minKmh !== null) addEndOfMinimum(layout, minKmh);
}

/** The expressway ends and continues as a two-lane country road. */
export const expresswayEnd: Scenario = {
  eventType: 'sign',
  fit: { settings: ['expressway'], lanes: [2] },
  signs: { ie453a: {}, ie453b: {} },
  changesSetting: true,
  build(layout, { signId }) {
    const announcedEndM =
      signId === 'ie453a' ? addSign(layout, createFaces(signId)) + IE453A_DISTANCE_M : null;
    addCountryLimits(layout);

    if (announcedEndM === null) addApproach(layout);
    else addRoad(layout, { lengthM: announcedEndM - layout.endM });
    postSign(layout, createFaces('ie453b'));
    updateProfile(layout, { setting: 'rural' });
    return addTaper(layout, createCrossSection('rural', layout.profile.lanes)).startM;
  },
};
