import { getRightEdge, LANE_WIDTH_M } from '../../road/crossSection';
import type { Pose } from '../../road/geometry';
import { LINE_TO_MOUTH_M } from '../../road/layout/junction';
import type { Junction, Section } from '../../road/sectionTypes';
import type { TrafficLight } from '../../simulation/types';
import { ROAD_SPRITES } from '../assets.generated';
import type { Frame } from '../frame';
import { drawSprite, type SpritePlacement } from '../graphics/sprite';
import type { Projection, Prop } from '../props/prop';
import { concatYaw } from '../props/spriteProps';
import { FOCAL_LENGTH, getScreenY } from '../viewport';
import { createSignalProps, type DrawSignalPart, fillScreenRect, STEEL_COLORS } from './signalProps';
import { TRAFFIC_LIGHT_HEAD } from './trafficLightHead';

const READING_DEPTH_M = 120;
/** The head is `width` units wide at `depthM`, and changes size more slowly than its surroundings. */
const HEAD_SIZE = { width: 70, depthM: 60, exponent: 0.45, maxWidth: 110 };
const MAST = { heightM: 7.3, setbackM: 0.7, widthM: 0.24, armThicknessM: 0.18 };
const SPRITES = {
  red: { lamp: ROAD_SPRITES.redLamp, digits: ROAD_SPRITES.redDigits },
  yellow: { lamp: ROAD_SPRITES.yellowLamp, digits: ROAD_SPRITES.yellowDigits },
  green: { lamp: ROAD_SPRITES.greenLamp, digits: ROAD_SPRITES.greenDigits },
};

/** The head hangs over the middle of the lanes, far enough beyond the line to stay in view of a waiting car. */
export function getTrafficLightPose({ profile, startM }: Section, { lineM }: Junction): Pose {
  return { x: (profile.lanes * LANE_WIDTH_M) / 2, z: lineM - startM + LINE_TO_MOUTH_M, yawRad: 0 };
}

function getHeadPlacement({ rightM, depthM }: Projection, opacity: number): SpritePlacement {
  const width = Math.min(
    HEAD_SIZE.maxWidth,
    HEAD_SIZE.width * (HEAD_SIZE.depthM / depthM) ** HEAD_SIZE.exponent,
  );
  return {
    x: (FOCAL_LENGTH * rightM) / depthM,
    y: getScreenY(MAST.heightM, depthM),
    unitsPerM: width / TRAFFIC_LIGHT_HEAD.widthM,
    opacity,
  };
}

function drawPhase(frame: Frame, { color, remainingSec }: TrafficLight, head: SpritePlacement): void {
  const { lampXs, countdownX, digitWidthM } = TRAFFIC_LIGHT_HEAD;
  const { lamp, digits } = SPRITES[color];
  const getPlacement = (offsetM: number) => ({ ...head, x: head.x + offsetM * head.unitsPerM });
  drawSprite(frame, lamp, getPlacement(lampXs[color]));
  if (remainingSec === null) return;
  const text = String(Math.ceil(remainingSec));
  for (let index = 0; index < text.length; index++) {
    const offsetM = countdownX + (index - (text.length - 1) / 2) * digitWidthM;
    drawSprite(frame, digits[Number(text[index])], getPlacement(offsetM));
  }
}

export function createTrafficLightProps(section: Section, junction: Junction): Prop[] {
  const pose = getTrafficLightPose(section, junction);
  const armM = getRightEdge(section.profile) + MAST.setbackM - pose.x;

  const drawSupport: DrawSignalPart = (frame, projection, opacity) => {
    const { x, y } = getHeadPlacement(projection, opacity);
    const unitsPerM = FOCAL_LENGTH / projection.depthM;
    const thickness = MAST.armThicknessM * unitsPerM;
    const arm = { x, y: y - thickness / 2, width: armM * unitsPerM, height: thickness };
    const mast = {
      x: x + arm.width,
      y: y - thickness,
      width: MAST.widthM * unitsPerM,
      height: MAST.heightM * unitsPerM + thickness,
    };
    frame.canvas.save();
    concatYaw(frame, projection);
    for (const box of [arm, mast]) fillScreenRect(frame, box, STEEL_COLORS.dark, opacity);
    frame.canvas.restore();
  };

  const drawFaces: DrawSignalPart = (frame, projection, opacity) => {
    const head = getHeadPlacement(projection, opacity);
    const light = frame.simulation.lights.find(({ lineM }) => lineM === junction.lineM);
    drawSprite(frame, ROAD_SPRITES.lightHousing, head);
    if (light) drawPhase(frame, light, head);
  };

  return createSignalProps({ pose, readingDepthM: READING_DEPTH_M, drawSupport, drawFaces });
}
