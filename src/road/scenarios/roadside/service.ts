import { createFaces } from '../../layout/signs';
import { BUILT_UP, COUNTRY, getSignRow, LOWLAND, OUTSKIRTS, type Scenario } from '../scenario';
import { addAnnouncement, type Announcement } from './announcement';

const SIGNS: Record<string, Announcement> = {
  i424a: { landmark: 'footbridge', settings: BUILT_UP },
  i424b: { landmark: 'footbridge', settings: BUILT_UP },
  i424c: { landmark: 'pedestrianUnderpass', settings: BUILT_UP },
  i424d: { landmark: 'pedestrianUnderpass', settings: BUILT_UP },
  i425: { landmark: 'hospital', settings: BUILT_UP },
  i426: { landmark: 'hospital' },
  i427a: { landmark: 'garage' },
  i427b: { landmark: 'checkpoint', settings: OUTSKIRTS },
  i428: { landmark: 'fuelStation' },
  i429: { landmark: 'garage' },
  i430: { landmark: 'restArea', settings: OUTSKIRTS },
  i431: { landmark: 'restArea', settings: OUTSKIRTS },
  i432: { landmark: 'hotel' },
  i433a: { landmark: 'pagoda', settings: COUNTRY },
  i433b: { landmark: 'campsite', settings: COUNTRY },
  i433c: { landmark: 'campsite', settings: COUNTRY },
  i433d: { landmark: 'campsite', settings: COUNTRY },
  i433e: { landmark: 'hotel', settings: OUTSKIRTS },
  i434a: { landmark: 'busStop', settings: BUILT_UP },
  i434b: { landmark: 'garage', settings: OUTSKIRTS },
  i435: { landmark: 'busStop', settings: ['city'] },
  i436: { landmark: 'checkpoint', settings: OUTSKIRTS },
  // QCVN 41, E.42.
  i439: { landmark: 'bridge', gapM: 10, settings: COUNTRY },
  // This plate belongs on a towing vehicle's cab, so it is shown at a lorry depot.
  i443: { landmark: 'garage', settings: OUTSKIRTS },
  i446: { landmark: 'parkingBay', faces: createFaces('i408', 'i446'), settings: BUILT_UP },
};

/** A guide sign and then the place that it names. */
export const service: Scenario = {
  eventType: 'sign',
  fit: { settings: LOWLAND },
  signs: SIGNS,
  build: (layout, { signId }) => addAnnouncement(layout, getSignRow(SIGNS, signId)),
};
