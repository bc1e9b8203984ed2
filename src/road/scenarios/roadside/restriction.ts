import { createExtentPlate, createFaces } from '../../layout/signs';
import { BUILT_UP, COUNTRY, getSignRow, LOWLAND, OUTSKIRTS, type Scenario } from '../scenario';
import { addAnnouncement, type Announcement } from './announcement';

// QCVN 41, F.6: a load limit stands 10 to 20 m before its bridge.
const WEAK_BRIDGE: Announcement = { landmark: 'bridge', gapM: 18, settings: COUNTRY, lanes: [1, 2] };

const SIGNS: Record<string, Announcement> = {
  p106c: {},
  p107b: { settings: ['city'] },
  p108: { settings: [...BUILT_UP, 'mountain'] },
  p108a: { settings: [...BUILT_UP, 'mountain'] },
  p109: { settings: LOWLAND },
  p110a: {},
  p110b: {},
  p111a: {},
  p111b: {},
  p111c: {},
  p111d: {},
  p112: { landmark: 'bridge', settings: ['rural'] },
  p113: {},
  p114: { settings: LOWLAND },
  p115: WEAK_BRIDGE,
  p116: WEAK_BRIDGE,
  p117: { landmark: 'heightBarrier', settings: OUTSKIRTS, lanes: [1, 2] },
  p118: { landmark: 'temporaryBridge', settings: COUNTRY, lanes: [1] },
  p120: { settings: [...BUILT_UP, 'mountain'] },
  p128: { landmark: 'hospital', faces: [{ signId: 'p128' }, createExtentPlate(100)] },
  p140: { settings: LOWLAND },
  s505b: { ...WEAK_BRIDGE, faces: createFaces('p106a', 's505b') },
  s505c: { ...WEAK_BRIDGE, faces: createFaces('p106a', 's505b', 's505c') },
  // The car can park only during a park task, which needs more than the 10 m that these plates cover.
  sh3a: { faces: createFaces('p131a', 'sh3a') },
  sh3b: { faces: createFaces('p131a', 'sh3b') },
  sh3c: { faces: createFaces('p131a', 'sh3c') },
};

/** A ban that addresses other road users, or that the five controls cannot break. */
export const restriction: Scenario = {
  eventType: 'sign',
  fit: { settings: BUILT_UP },
  signs: SIGNS,
  build: (layout, { signId }) => addAnnouncement(layout, getSignRow(SIGNS, signId)),
};
