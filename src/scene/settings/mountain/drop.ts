// No ground is painted beyond the rim, so the panorama's valley shows there.
import { pickItem, pickNumber } from '../../../content/random';
import type { Pose } from '../../../road/geometry';
import { MOUNTAIN_SPRITES } from '../../assets.generated';
import { interpolate } from '../../interpolation';
import { BELOW_GROUND_BIAS_M, isFacingCamera } from '../../props/prop';
import { createBillboard, createPanel } from '../../props/spriteProps';
import { getChord } from '../../world/course';
import { getSideSign } from '../../world/stripGeometry';
import type { Roadside } from '../../world/types';
import type { Station } from './stations';
import { getTerraceSetback, TERRACE_COUNT } from './terraces';
import { pickTree } from './trees';

const BELOW_GROUND = { sortBiasM: BELOW_GROUND_BIAS_M, maxDepthM: 140 };
const TREE_PROBABILITY = 0.5;
const TREE_MAX_DEPTH_M = 110;
const MIST_PROBABILITY = 0.35;

/** Hangs a rock face under the rim between `from` and `to`. The ground hides its back, which is not drawn. */
export function addEscarpment(roadside: Roadside, from: Pose, to: Pose): void {
  const [{ bounds }] = MOUNTAIN_SPRITES.escarpments;
  const { pose, lengthM } = getChord(from, to);
  const panelCount = Math.max(1, Math.round(lengthM / bounds.width));
  const yawRad = pose.yawRad - (getSideSign(roadside.side) * Math.PI) / 2;
  for (let index = 0; index < panelCount; index++) {
    const ratio = (index + 0.5) / panelCount;
    const panel = createPanel(
      pickItem(roadside.random, MOUNTAIN_SPRITES.escarpments),
      { x: interpolate(from.x, to.x, ratio), z: interpolate(from.z, to.z, ratio), yawRad },
      { ...BELOW_GROUND, scale: (1.03 * lengthM) / panelCount / bounds.width },
    );
    roadside.addProp({
      ...panel,
      draw(frame, projection) {
        if (isFacingCamera(projection)) panel.draw(frame, projection);
      },
    });
  }
}

/** Adds treetops and mist below the rim. They pass more slowly than the road, which shows how deep the drop is. */
export function addValleySlope(roadside: Roadside, { alongM, atM, rimM, terraceRatio }: Station): void {
  const { random } = roadside;
  const edgeM = Math.max(rimM, getTerraceSetback(TERRACE_COUNT - 1, atM, terraceRatio));
  for (const beyondM of [pickNumber(random, 0.3, 1.5), pickNumber(random, 2.5, 5)]) {
    if (random() > TREE_PROBABILITY) continue;
    const tree = pickTree(random, atM);
    const scale = pickNumber(random, 0.65, 0.95);
    roadside.addProp(
      createBillboard(tree, roadside.getPose(alongM + pickNumber(random, -4, 4), edgeM + beyondM), {
        ...BELOW_GROUND,
        maxDepthM: TREE_MAX_DEPTH_M,
        scale,
        elevationM: -0.5 * tree.bounds.height * scale - 1.5 * beyondM,
        isDecoration: true,
      }),
    );
  }
  if (random() > MIST_PROBABILITY) return;
  roadside.addProp(
    createBillboard(MOUNTAIN_SPRITES.mist, roadside.getPose(alongM, edgeM + pickNumber(random, 10, 26)), {
      ...BELOW_GROUND,
      scale: pickNumber(random, 0.5, 0.9),
      elevationM: pickNumber(random, -14, -5),
      isDecoration: true,
    }),
  );
}
