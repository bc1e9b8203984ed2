import { getLaneCenter } from '../../road/crossSection';
import type { ExitDirection } from '../../road/sectionTypes';
import type { Painter } from '../graphics/painter';
import type { Point } from '../graphics/shapes';
import { ROAD_COLORS } from './palette';

const DISTANCES_BEFORE_LINE_M = [8, 28];
const SHAFT = { x: -0.12, y: 0, width: 0.24, height: 2.4 };
const COLOR = ROAD_COLORS.whitePaint;

// prettier-ignore
const SHAPES = {
  straightHead: [[-0.48, 3.6], [0.48, 3.6], [0, 5.6]],
  turnBranch: [[-0.12, 1.7], [0.56, 2.5], [0.56, 3.15], [-0.12, 2.4]],
  turnHead: [[0.54, 1.7], [1.2, 3.1], [0.5, 3.9]],
  uTurnHead: [[-1.25, 1.6], [-0.85, 0], [-0.45, 1.6]],
} satisfies Record<string, Point[]>;

function paintTurnBranch(painter: Painter): void {
  painter.fillQuad(SHAPES.turnBranch, COLOR);
  painter.fillPolygon(SHAPES.turnHead, COLOR);
}

const BRANCH_PAINTERS: Record<ExitDirection, (painter: Painter) => void> = {
  straight(painter) {
    painter.fillRect({ ...SHAFT, height: 3.7 }, COLOR);
    painter.fillPolygon(SHAPES.straightHead, COLOR);
  },
  right: paintTurnBranch,
  left: (painter) => painter.paintTransformed({ scale: -1, scaleY: 1 }, () => paintTurnBranch(painter)),
  uturn(painter) {
    painter.fillRect({ x: -0.97, y: 2.3, width: 1.09, height: 0.6 }, COLOR);
    painter.fillRect({ x: -0.97, y: 1.5, width: SHAFT.width, height: 1 }, COLOR);
    painter.fillPolygon(SHAPES.uTurnHead, COLOR);
  },
};

/** `lineOffsetM` is the distance of the stop line from the start of the section. */
export function paintLaneArrows(painter: Painter, laneArrows: ExitDirection[][], lineOffsetM: number): void {
  for (const distanceM of DISTANCES_BEFORE_LINE_M) {
    laneArrows.forEach((directions, lane) =>
      painter.paintTransformed({ x: getLaneCenter(lane), y: lineOffsetM - distanceM }, () => {
        painter.fillRect(SHAFT, COLOR);
        for (const direction of directions) BRANCH_PAINTERS[direction](painter);
      }),
    );
  }
}
