import { offsetPose, toRadians } from '../../../road/geometry';
import { CROSSINGS_SPRITES } from '../../assets.generated';
import { createBillboard } from '../../props/spriteProps';
import { SIDES } from '../../world/stripGeometry';
import type { LandmarkScenery, LandmarkSite } from '../../world/types';
import { addLightPool, addRumbleStrips, paintGroundAt } from '../parts/ground';
import { createFlatProp, getSpan } from '../parts/span';
import { addGatesAndSignals } from './gates';
import { addKeepersHut } from './keepersHut';
import {
  paintDeck,
  paintLineside,
  paintRails,
  paintTrackBed,
  TRACK_REACH_M,
  type TrackLayout,
} from './track';
import { plantVerges } from './verges';

// Reaches past the camera of a car that waits at the line, so that no tree hides the crossing.
const CORRIDOR_M = 44;
const RUMBLE_STRIP_POSITIONS_M = [-33, -23];
const GUIDE_POSTS = { positionsM: [-13, -7, 7, 10], setbackM: 0.7, maxDepthM: 90 };
// The bias keeps the fence behind a carriage at the edge of the view, which is sorted by its middle.
const LINESIDE = { trackDistanceM: 4.4, sortBiasM: 6 };
const SINGLE_TRACK: TrackLayout = { offsetsM: [0], yawRad: 0 };

function addGuidePosts(site: LandmarkSite): void {
  const { positionsM, setbackM, maxDepthM } = GUIDE_POSTS;
  for (const side of SIDES) {
    for (const alongM of positionsM) {
      const pose = site.roadsides[side].getPose(alongM, setbackM);
      site.addProp(createBillboard(CROSSINGS_SPRITES.guidePost, pose, { maxDepthM, isDecoration: true }));
    }
  }
}

function addTracks(site: LandmarkSite, layout: TrackLayout): void {
  const { offsetsM, yawRad } = layout;
  const { center, halfWidthM } = getSpan(site);
  const getLinePose = (acrossM: number) => ({
    ...offsetPose(center, 0, acrossM / Math.cos(yawRad)),
    yawRad: center.yawRad + yawRad,
  });
  paintGroundAt(site, 'verge', getLinePose(0), (painter) => paintTrackBed(painter, layout));
  paintGroundAt(site, 'lines', getLinePose(0), (painter) => {
    paintDeck(painter, layout, halfWidthM);
    paintRails(painter, layout);
  });
  site.addProp(
    createFlatProp(
      getLinePose(Math.max(...offsetsM) + LINESIDE.trackDistanceM),
      { widthM: TRACK_REACH_M, sortBiasM: LINESIDE.sortBiasM },
      (painter) => paintLineside(painter, halfWidthM / Math.cos(yawRad)),
    ),
  );
  addRumbleStrips(site, RUMBLE_STRIP_POSITIONS_M);
  addLightPool(site, center, halfWidthM + 7);
}

function createRailway(layout: TrackLayout, addEquipment: (site: LandmarkSite) => void): LandmarkScenery {
  return {
    plot: { lengthM: CORRIDOR_M, leftM: TRACK_REACH_M, rightM: TRACK_REACH_M, yawRad: layout.yawRad },
    decorateSite(site) {
      addTracks(site, layout);
      addEquipment(site);
      plantVerges(site, layout);
    },
  };
}

export const RAILWAY_SCENERY = {
  gatedRailway: createRailway(SINGLE_TRACK, (site) => {
    addGatesAndSignals(site);
    addKeepersHut(site);
  }),
  openRailway: createRailway(SINGLE_TRACK, addGuidePosts),
  doubleRailway: createRailway({ ...SINGLE_TRACK, offsetsM: [-2, 2] }, addGuidePosts),
  obliqueRailway: createRailway({ ...SINGLE_TRACK, yawRad: toRadians(-25) }, addGuidePosts),
};
