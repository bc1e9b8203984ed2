import { addApproach, addRoad, paintMarking } from '../../layout/carriageway';
import type { Scenario } from '../scenario';

// Longer than the view distance, so that the road's end is never seen.
const RUN_OFF_M = 280;

export const finish: Scenario = {
  eventType: 'sign',
  fit: {},
  signs: {},
  build(layout) {
    addApproach(layout);
    const lineM = layout.endM;
    paintMarking(layout, 'finishLine', lineM);
    addRoad(layout, { lengthM: RUN_OFF_M });
    return lineM;
  },
};
