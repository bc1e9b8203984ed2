import { createDistancePlate, createExtentPlate, createFaces } from '../../layout/signs';
import { BUILT_UP, COUNTRY, getSignRow, OUTSKIRTS, type Scenario } from '../scenario';
import { addLandmark, type Announcement } from './announcement';
import { addWarnedStretch } from './warnedStretch';

const POWER_LINE: Announcement = {
  landmark: 'powerLine',
  faces: createFaces('w239a', 's509a'),
  settings: OUTSKIRTS,
};

const SIGNS: Record<string, Announcement> = {
  w213: { landmark: 'temporaryBridge' },
  w214: { landmark: 'drawbridge', settings: ['rural'] },
  w215b: { landmark: 'dropRight', turnDeg: -28, settings: ['mountain'] },
  w215c: { landmark: 'dropLeft', turnDeg: 28, settings: ['mountain'] },
  w216a: { landmark: 'ford' },
  w216b: { landmark: 'ford' },
  w217: { landmark: 'ferryLanding', settings: ['rural'] },
  w218: { landmark: 'archway', settings: OUTSKIRTS, lanes: [1] },
  w221a: { landmark: 'potholes' },
  w221b: { landmark: 'speedHump', settings: BUILT_UP },
  w222a: { landmark: 'wetSurface' },
  w222b: { landmark: 'gravel' },
  w223a: { landmark: 'cliffLeft', turnDeg: -28, settings: ['mountain'] },
  w223b: { landmark: 'cliffRight', turnDeg: 28, settings: ['mountain'] },
  w228a: { landmark: 'cliffLeft', turnDeg: -28, settings: ['mountain'] },
  w228b: { landmark: 'cliffRight', turnDeg: 28, settings: ['mountain'] },
  w228c: { landmark: 'gravel' },
  w228d: { landmark: 'potholes' },
  w229: { landmark: 'airfield', settings: OUTSKIRTS },
  w230: { landmark: 'cattle', settings: ['rural'] },
  w231: { landmark: 'deer', settings: ['mountain'] },
  w232: { landmark: 'windsock', settings: [...COUNTRY, 'expressway'], lanes: [1, 2, 3] },
  w233: { landmark: 'market', settings: OUTSKIRTS },
  w237: { landmark: 'archBridge', settings: ['rural'] },
  w239a: POWER_LINE,
  w239b: { landmark: 'overpass', settings: OUTSKIRTS },
  w245a: { landmark: 'school', settings: OUTSKIRTS },
  w245b: { landmark: 'market', settings: OUTSKIRTS },
  i442: { landmark: 'market', settings: OUTSKIRTS },
  i445a: { landmark: 'wetSurface' },
  i445c: { settings: ['mountain'] },
  i445d: { landmark: 'potholes' },
  i445f: { landmark: 'windsock', settings: [...COUNTRY, 'expressway'], lanes: [1, 2, 3] },
  s501: {
    landmark: 'potholes',
    faces: [{ signId: 'w221a' }, createExtentPlate(100)],
    lengthM: 100,
    settings: OUTSKIRTS,
  },
  s502: {
    landmark: 'gravel',
    faces: [{ signId: 'w228c' }, createDistancePlate(100)],
    gapM: 100,
    settings: OUTSKIRTS,
  },
  s509a: POWER_LINE,
  s510a: { landmark: 'wetSurface', faces: createFaces('w222a', 's510a'), settings: ['mountain'] },
};

/** A warning and then its hazard. The law sets no speed for it, so only the variant `limited` is judged. */
export const hazard: Scenario = {
  eventType: 'sign',
  fit: { settings: COUNTRY, lanes: [1, 2] },
  signs: SIGNS,
  actions: ['slow'],
  build(layout, { signId, variant }) {
    const row = getSignRow(SIGNS, signId);
    return addWarnedStretch(layout, {
      faces: row.faces,
      variant,
      addStretch: () => addLandmark(layout, row),
    });
  },
};
