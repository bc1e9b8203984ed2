import mapValues from 'lodash/mapValues';

import { ORIGIN } from '../../road/geometry';
import { DIMENSIONS } from '../../simulation/dimensions';
import { getInterpolationRatio } from '../../simulation/simulation';
import type { RoadUser, Simulation } from '../../simulation/types';
import { getViewpoint } from '../camera';
import type { Frame } from '../frame';
import { selectOpacityPaint } from '../graphics/paints';
import { getRampRatio, interpolatePose } from '../interpolation';
import { collectProps, type DrawItem } from '../props/drawList';
import { createPlaneRenderer } from '../props/planeRenderer';
import { getCenterDistance, type Projection, type Prop } from '../props/prop';
import { FAR_DEPTH_M, FOLLOW_DISTANCE_M } from '../viewport';
import { FLEET, LEARNER_CAR } from './fleet';
import { isIndicatorLit } from './indicator';
import type { VehicleModel } from './parts';
import { drawPedestrian, drawRider } from './people';

// Covers the shadow, and most of the light on the road at night.
const CULLING_MARGIN_M = { day: 1, night: 6 };
const MAX_HALF_LENGTH_M = DIMENSIONS.carriage.lengthM / 2;
/** A tall follower fades out as it moves into the car's lane. */
const FOLLOWER_FADE = { hiddenOffsetM: 1.6, opaqueOffsetM: 2.6 };

/** The camera looks over a following car, but a bus or a lorry there would hide the learner's. */
function getOpacity({ kind }: RoadUser, { rightM, depthM }: Projection): number {
  if (kind === 'car' || depthM > FOLLOW_DISTANCE_M) return 1;
  return getRampRatio(Math.abs(rightM), FOLLOWER_FADE.hiddenOffsetM, FOLLOWER_FADE.opaqueOffsetM);
}

function createVehicleRenderer(
  vehicle: RoadUser,
  { body, brakeLamps, indicators }: VehicleModel,
): Prop['draw'] {
  const drawBody = createPlaneRenderer(body);
  const drawBrakeLamps = createPlaneRenderer(brakeLamps);
  const indicatorRenderers = mapValues(indicators, createPlaneRenderer);
  return (frame, projection) => {
    const opacity = getOpacity(vehicle, projection);
    if (opacity === 0) return;
    if (opacity < 1) frame.canvas.saveLayer(selectOpacityPaint(frame.resources.opacityPaints, opacity));
    drawBody(frame, projection);
    if (vehicle.isBraking) drawBrakeLamps(frame, projection);
    if (vehicle.indicator && isIndicatorLit(frame)) indicatorRenderers[vehicle.indicator](frame, projection);
    if (opacity < 1) frame.canvas.restore();
  };
}

function createRoadUserRenderer(user: RoadUser, { car }: Simulation): Prop['draw'] {
  if (user.kind === 'motorbike') return (frame, projection) => drawRider(frame, user, projection);
  if (user.kind === 'pedestrian') return (frame, projection) => drawPedestrian(frame, user, projection);
  const models = FLEET[user.kind];
  return createVehicleRenderer(user, user === car ? LEARNER_CAR : models[user.id % models.length]);
}

const propByUser = new WeakMap<RoadUser, Prop>();

function registerRoadUser(user: RoadUser, simulation: Simulation): Prop {
  const marginM = simulation.road.isNight ? CULLING_MARGIN_M.night : CULLING_MARGIN_M.day;
  const prop = {
    pose: user.pose,
    radiusM: DIMENSIONS[user.kind].lengthM / 2 + marginM,
    maxDepthM: FAR_DEPTH_M,
    isDecoration: false,
    getSortDistance: getCenterDistance,
    draw: createRoadUserRenderer(user, simulation),
  };
  propByUser.set(user, prop);
  return prop;
}

export function collectRoadUsers(drawList: DrawItem[], frame: Frame): void {
  const { simulation, camera } = frame;
  const ratio = getInterpolationRatio(simulation);
  const viewpoint = getViewpoint(camera, ORIGIN);
  const { x, z, sin, cos } = viewpoint;
  const props: Prop[] = [];
  const addUser = (user: RoadUser) => {
    const { pose } = user;
    const depthM = (pose.x - x) * sin + (pose.z - z) * cos;
    if (depthM < -MAX_HALF_LENGTH_M || depthM > FAR_DEPTH_M) return;
    const prop = propByUser.get(user) ?? registerRoadUser(user, simulation);
    prop.pose = interpolatePose(user, ratio);
    props.push(prop);
  };
  addUser(simulation.car);
  simulation.vehicles.forEach(addUser);
  for (const { members } of simulation.crossings) members.forEach(addUser);
  collectProps(drawList, props, viewpoint, frame);
}
