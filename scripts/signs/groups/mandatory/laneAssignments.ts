import { drawArrow, drawStraightArrow, type ArrowStyle } from '../../arrows';
import { createLanePanel, drawLaneDividers, drawLaneVehicles } from '../../lanePanels';
import { COLORS } from '../../palette';
import { transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';

const ARROW: ArrowStyle = {
  color: COLORS.white,
  shaftWidth: 15,
  headWidth: 31,
  headLength: 31,
  cornerRadius: 9,
};

// Each lane's arrows are drawn around x = 0, the middle of the lane.
const STRAIGHT = drawStraightArrow([0, 161], [0, 33], ARROW);
const RIGHT = drawArrow(
  [
    [-25, 161],
    [-25, 49],
    [47, 49],
  ],
  ARROW,
);
const LEFT = transformMarkup(RIGHT, { isMirrored: true });
const STRAIGHT_OR_LEFT =
  transformMarkup(STRAIGHT, { x: 32 }) + drawStraightArrow([32, 121], [-48, 121], ARROW);

function createLaneDirections(arrows: [left: Markup, middle: Markup, right: Markup]): Artwork {
  const height = 194;
  return createLanePanel({ width: 384, height }, [
    drawLaneDividers(height, '21 7'),
    ...arrows.map((arrow, laneIndex) => transformMarkup(arrow, { x: 64 + laneIndex * 128 })),
  ]);
}

function createVehicleLanes(): Artwork {
  const height = 222;
  return createLanePanel({ width: 384, height }, [drawLaneDividers(height, '12 3'), drawLaneVehicles()]);
}

export const LANE_ASSIGNMENT_ARTWORK: ArtworkCatalog = {
  r411: () => createLaneDirections([STRAIGHT_OR_LEFT, STRAIGHT, RIGHT]),
  r411_ssr: () => createLaneDirections([STRAIGHT, STRAIGHT, RIGHT]),
  r411_lss: () => createLaneDirections([LEFT, STRAIGHT, STRAIGHT]),
  r411_lsr: () => createLaneDirections([LEFT, STRAIGHT, RIGHT]),
  r415: createVehicleLanes,
};
