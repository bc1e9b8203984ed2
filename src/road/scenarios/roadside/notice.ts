import { getSignRow, OUTSKIRTS, type Scenario } from '../scenario';
import { addAnnouncement, type Announcement } from './announcement';

const ON_EXPRESSWAY: Announcement = { settings: ['expressway'] };

const SIGNS: Record<string, Announcement> = {
  i419a: {},
  i419b: {},
  i422a: { landmark: 'ferryLanding', settings: ['rural'] },
  i422b: { landmark: 'ferryLanding', settings: ['rural'] },
  i445e: { settings: ['rural', 'expressway'], lanes: [2, 3] },
  i448: { settings: ['mountain'] },
  i449: {},
  ie454: ON_EXPRESSWAY,
  ie455: { ...ON_EXPRESSWAY, landmark: 'overpass' },
  ie458: { ...ON_EXPRESSWAY, landmark: 'restArea' },
  ie460: ON_EXPRESSWAY,
  ie462: ON_EXPRESSWAY,
  ie464a: { ...ON_EXPRESSWAY, faces: [{ signId: 'ie464a', lane: 0 }] },
  ie465: { ...ON_EXPRESSWAY, landmark: 'overpass' },
  ie470: ON_EXPRESSWAY,
};

/** Information about the route, which asks nothing of the driver. */
export const notice: Scenario = {
  eventType: 'sign',
  fit: { settings: OUTSKIRTS },
  signs: SIGNS,
  build: (layout, { signId }) => addAnnouncement(layout, getSignRow(SIGNS, signId)),
};
