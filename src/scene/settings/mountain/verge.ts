import { pickItem, pickNumber } from '../../../content/random';
import { MOUNTAIN_SPRITES } from '../../assets.generated';
import { createBillboard, createPanel } from '../../props/spriteProps';
import { getEvenPositions } from '../../world/course';
import type { Roadside, Stretch } from '../../world/types';
import { findRepetition } from '../repetition';
import { addStreetLamp } from '../streetLamp';

const { reeds, wildSunflowers, rocks, markerPost, kilometreStones, fireflies } = MOUNTAIN_SPRITES;

const DETAILS = {
  sprites: [reeds, reeds, wildSunflowers, wildSunflowers, ...rocks],
  spacingM: 9,
  setbackM: 1.55,
  probability: 0.65,
  maxDepthM: 70,
};
const MARKER_POSTS = { spacingM: 4.6, setbackM: 1, maxDepthM: 95 };
const KILOMETRE_STONE = { spacingM: 1000, firstM: 30, setbackM: 1.2, maxDepthM: 95 };
const JUNCTION_LAMP_SETBACK_M = 1;

export function addVergeDetails(roadside: Roadside): void {
  const { random, isNight } = roadside;
  const { sprites, spacingM, setbackM, probability, maxDepthM } = DETAILS;
  for (const alongM of getEvenPositions(roadside, spacingM)) {
    const pose = roadside.getPose(alongM + pickNumber(random, -0.4, 0.4) * spacingM, setbackM);
    if (random() > probability || roadside.getClearance(pose) < setbackM - 0.2) continue;
    const sprite = pickItem(random, sprites);
    const options = { scale: pickNumber(random, 0.55, 0.9), maxDepthM, isDecoration: true };
    roadside.addProp(createBillboard(sprite, pose, options));
    if (isNight && sprite === reeds) roadside.addProp(createBillboard(fireflies, pose, options));
  }
}

export function addMarkerPosts(roadside: Roadside): void {
  // An expressway has a guard rail instead.
  if (roadside.section.profile.setting === 'expressway') return;
  const { spacingM, setbackM, maxDepthM } = MARKER_POSTS;
  for (const alongM of getEvenPositions(roadside, spacingM)) {
    roadside.addProp(createBillboard(markerPost, roadside.getPose(alongM, setbackM), { maxDepthM }));
  }
}

export function addKilometreStone(stretch: Stretch): void {
  const { setbackM, maxDepthM } = KILOMETRE_STONE;
  const repetition = findRepetition(stretch, KILOMETRE_STONE);
  if (!repetition) return;
  const stone = kilometreStones[repetition.index % kilometreStones.length];
  stretch.addProp(
    createPanel(stone, stretch.roadsides.right.getPose(repetition.alongM, setbackM), { maxDepthM }),
  );
}

export function addJunctionLamp({ index, lengthM, roadsides }: Stretch): void {
  if (index % 2 === 0) addStreetLamp(roadsides.left, lengthM / 2, JUNCTION_LAMP_SETBACK_M);
}
