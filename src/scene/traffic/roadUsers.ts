import { ORIGIN } from '../../road/geometry';
import { DIMENSIONS } from '../../simulation/dimensions';
import { getInterpolationRatio } from '../../simulation/simulation';
import type { RoadUser } from '../../simulation/types';
import { getViewpoint } from '../camera';
import type { Frame } from '../frame';
import { selectOpacityPaint } from '../graphics/paints';
import { getRampRatio, interpolatePose } from '../interpolation';
import { drawPlanes } from '../props/plane';
import { collectProps, type DrawItem, getCenterDistance, type Projection, type Prop } from '../props/prop';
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

function drawVehicle(frame: Frame, vehicle: RoadUser, model: VehicleModel, projection: Projection): void {
  drawPlanes(frame, model.body, projection);
  if (vehicle.isBraking) drawPlanes(frame, model.brakeLamps, projection);
  if (vehicle.indicator && isIndicatorLit(frame))
    drawPlanes(frame, model.indicators[vehicle.indicator], projection);
}

/** The camera looks over a following car, but a bus or a lorry there would hide the learner's. */
function getOpacity({ kind }: RoadUser, { rightM, depthM }: Projection): number {
  if (kind === 'car' || depthM > FOLLOW_DISTANCE_M) return 1;
  return getRampRatio(Math.abs(rightM), FOLLOWER_FADE.hiddenOffsetM, FOLLOWER_FADE.opaqueOffsetM);
}

function drawRoadUser(frame: Frame, user: RoadUser, projection: Projection): void {
  if (user.kind === 'motorbike') return drawRider(frame, user, projection);
  if (user.kind === 'pedestrian') return drawPedestrian(frame, user, projection);
  const models = FLEET[user.kind];
  const model = user === frame.simulation.car ? LEARNER_CAR : models[user.id % models.length];
  const opacity = getOpacity(user, projection);
  if (opacity === 0) return;
  if (opacity < 1) frame.canvas.saveLayer(selectOpacityPaint(frame.resources.opacityPaints, opacity));
  drawVehicle(frame, user, model, projection);
  if (opacity < 1) frame.canvas.restore();
}

export function collectRoadUsers(drawList: DrawItem[], frame: Frame): void {
  const { simulation, camera, resources } = frame;
  const ratio = getInterpolationRatio(simulation);
  const marginM = resources.isNight ? CULLING_MARGIN_M.night : CULLING_MARGIN_M.day;
  const viewpoint = getViewpoint(camera, ORIGIN);
  const { x, z, sin, cos } = viewpoint;
  const props: Prop[] = [];
  const addUser = (user: RoadUser) => {
    const { pose } = user;
    const depthM = (pose.x - x) * sin + (pose.z - z) * cos;
    if (depthM < -MAX_HALF_LENGTH_M || depthM > FAR_DEPTH_M) return;
    props.push({
      pose: interpolatePose(user, ratio),
      radiusM: DIMENSIONS[user.kind].lengthM / 2 + marginM,
      maxDepthM: FAR_DEPTH_M,
      isDecoration: false,
      getSortDistance: getCenterDistance,
      draw: (_frame, projection) => drawRoadUser(frame, user, projection),
    });
  };
  addUser(simulation.car);
  simulation.vehicles.forEach(addUser);
  for (const { members } of simulation.crossings) members.forEach(addUser);
  collectProps(drawList, props, viewpoint, frame);
}
