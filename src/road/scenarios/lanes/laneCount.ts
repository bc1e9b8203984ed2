import { createCrossSection } from '../../crossSection';
import { addApproach, addTaper, addTimedRoad } from '../../layout/carriageway';
import type { Layout } from '../../layout/layout';
import { addSign, createFaces } from '../../layout/signs';
import type { CrossSection } from '../../sectionTypes';
import { LOWLAND, type Scenario } from '../scenario';

const MERGE_SEC = 3;

function addNarrowing(layout: Layout, signId: string, changes: Partial<CrossSection>): number {
  const signM = addSign(layout, createFaces(signId));
  addTimedRoad(layout, MERGE_SEC);
  addTaper(layout, changes);
  return signM;
}

/** Changes to `value` lanes, one lane at a time. Each lane that ends has its warning. */
export const laneCount: Scenario = {
  eventType: 'sign',
  fit: {},
  signs: {
    w203a: { settings: LOWLAND, lanes: [2] },
    w203c: { settings: [...LOWLAND, 'expressway'], lanes: [3, 4] },
    sg12a: { settings: [...LOWLAND, 'expressway'], lanes: [3] },
  },
  build(layout, { signId, value = layout.profile.lanes - 1 }) {
    const { setting } = layout.profile;
    let signM = layout.startM;
    while (layout.profile.lanes < value)
      addTaper(layout, createCrossSection(setting, layout.profile.lanes + 1));
    while (layout.profile.lanes > value) {
      const narrowed = createCrossSection(setting, layout.profile.lanes - 1);
      const warningId = narrowed.oncomingLanes < layout.profile.oncomingLanes ? 'w203a' : 'w203c';
      signM = addNarrowing(layout, signId ?? warningId, narrowed);
    }
    return signM;
  },
};

/** W.203b: the road loses an oncoming lane for a short stretch. */
export const leftNarrowing: Scenario = {
  eventType: 'sign',
  fit: { settings: LOWLAND, lanes: [2] },
  signs: { w203b: {} },
  actions: ['slow'],
  build(layout) {
    const { oncomingLanes } = layout.profile;
    const signM = addNarrowing(layout, 'w203b', { oncomingLanes: oncomingLanes - 1 });
    addApproach(layout);
    addTaper(layout, { oncomingLanes });
    return signM;
  },
};
