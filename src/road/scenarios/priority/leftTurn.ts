import { addApproach } from '../../layout/carriageway';
import { addAnnouncedJunction } from '../../layout/junctionApproach';
import { addOncomingColumn } from '../../layout/vehicles';
import { LOWLAND, type Scenario } from '../scenario';

// From here the column reaches the junction just before a car that approaches at the limit.
const COLUMN = { lineDistanceM: 72, vehicleCount: 4 };

/** A left turn across oncoming traffic. */
export const leftTurn: Scenario = {
  eventType: 'yield',
  fit: { settings: LOWLAND, lanes: [1, 2], maxKmh: 60 },
  signs: {},
  build(layout, { voiceText }) {
    const { lineM } = addAnnouncedJunction(layout, { maneuver: 'left', voiceText }).junction;
    addApproach(layout);
    addOncomingColumn(layout, { headM: lineM + COLUMN.lineDistanceM, vehicleCount: COLUMN.vehicleCount });
    return lineM;
  },
};
