import { getRightEdge, LANE_WIDTH_M } from '../../road/crossSection';
import type { Pose } from '../../road/geometry';
import { LINE_TO_MOUTH_M } from '../../road/layout/junction';
import type { Junction, Section } from '../../road/sectionTypes';
import type { TrafficLight } from '../../simulation/types';
import { ROAD_SPRITES } from '../assets.generated';
import type { Frame } from '../frame';
import { drawSprite, type SpritePlacement } from '../graphics/sprite';
import type { Prop } from '../props/prop';
import { createMastProps } from './mast';
import { TRAFFIC_LIGHT_HEAD } from './trafficLightHead';

const SPRITES = {
  red: { lamp: ROAD_SPRITES.redLamp, digits: ROAD_SPRITES.redDigits },
  yellow: { lamp: ROAD_SPRITES.yellowLamp, digits: ROAD_SPRITES.yellowDigits },
  green: { lamp: ROAD_SPRITES.greenLamp, digits: ROAD_SPRITES.greenDigits },
};

/** The head hangs over the middle of the lanes, far enough beyond the line to stay in view of a waiting car. */
function getTrafficLightPose({ profile, startM }: Section, { lineM }: Junction): Pose {
  return { x: (profile.lanes * LANE_WIDTH_M) / 2, z: lineM - startM + LINE_TO_MOUTH_M, yawRad: 0 };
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
  const drawHead = (frame: Frame, head: SpritePlacement) => {
    const light = frame.simulation.lights.find(({ lineM }) => lineM === junction.lineM);
    drawSprite(frame, ROAD_SPRITES.lightHousing, head);
    if (light) drawPhase(frame, light, head);
  };
  return createMastProps({ pose, edgeOffsetM: getRightEdge(section.profile) - pose.x, drawHead });
}
