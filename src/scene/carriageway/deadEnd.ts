import times from 'lodash/times';

import { getHalfWidth, getLeftEdge, getRightEdge, LANE_WIDTH_M } from '../../road/crossSection';
import { type Arc, createPath, createStraight, getArcPose } from '../../road/geometry';
import type { Strip } from '../../road/sectionTypes';
import { ROAD_SPRITES } from '../assets.generated';
import { createPanel } from '../props/spriteProps';
import { getEvenPositions } from '../world/course';
import type { Site } from '../world/types';

// The scenery across the end continues behind that of both roadsides, so that no gap shows at the corners.
const OVERLAP_M = 12;
const EDGE_LENGTH_M = 16;
const BARRIER_INSET_M = 1;

/** Returns the edges across the end of `strip`, from right to left. The roadside is on the right of each. */
export function getDeadEndEdges(strip: Strip): Arc[] {
  const widthM = 2 * (getHalfWidth(strip.to) + OVERLAP_M);
  const edgeCount = Math.round(widthM / EDGE_LENGTH_M);
  const corner = getArcPose(strip, strip.lengthM, getRightEdge(strip.to) + OVERLAP_M);
  const shapes = times(edgeCount, () => createStraight(widthM / edgeCount));
  return createPath({ ...corner, yawRad: corner.yawRad - Math.PI / 2 }, shapes);
}

export function addDeadEndBarriers(site: Site, strip: Strip): void {
  for (const offsetM of getEvenPositions({ lengthM: 2 * getHalfWidth(strip.to) }, LANE_WIDTH_M)) {
    const pose = getArcPose(strip, strip.lengthM - BARRIER_INSET_M, getLeftEdge(strip.to) + offsetM);
    site.addProp(createPanel(ROAD_SPRITES.barrier, pose));
  }
}
