// Usage: npm run render:covers [-- NAME...]. Each cover is a moment of a lawful drive through its level.
import sharp from 'sharp';

import { createView } from '../../src/scene/viewport';
import { startOffscreenDrive } from './offscreenDrive';

const WIDTH_PX = 1020;
const SUPERSAMPLING = 2;
const VIEWPORT_HEIGHT = 730;

/** In design units; `top` is measured from the horizon. */
const STREET_FRAMING = { width: 390, top: -176, height: 329 };
const WIDE_STREET_FRAMING = { width: 488, top: -212, height: 412 };
const CAR_FRAMING = { width: 520, top: -190, height: 520 };

interface Cover {
  level: number;
  /** The scenario or the sign of the situation to show. */
  situation: string;
  /** The car's distance beyond the situation's decisive point. */
  offsetM: number;
  framing?: typeof STREET_FRAMING;
}

const COVERS: Record<string, Cover> = {
  '01': { level: 1, situation: 'start', offsetM: -16 },
  '02': { level: 2, situation: 'r415', offsetM: -10 },
  '03': { level: 3, situation: 'trafficLight', offsetM: -13 },
  '04': { level: 4, situation: 'w225', offsetM: -15, framing: WIDE_STREET_FRAMING },
  '05': { level: 5, situation: 'roundabout', offsetM: -4 },
  '06': { level: 6, situation: 'w218', offsetM: -5 },
  '07': { level: 7, situation: 'i446', offsetM: -10 },
  '08': { level: 8, situation: 'gatedRailway', offsetM: -6 },
  '09': { level: 9, situation: 'w215b', offsetM: -6 },
  '10': { level: 10, situation: 'ie465', offsetM: -10 },
  '11': { level: 11, situation: 'p111b', offsetM: -6 },
  '12': { level: 12, situation: 'uTurn', offsetM: -36 },
  '13': { level: 13, situation: 'laneLimits', offsetM: -8 },
  '14': { level: 14, situation: 'nightLimit', offsetM: -26 },
  '15': { level: 15, situation: 'tunnel', offsetM: -43 },
  '16': { level: 16, situation: 'toll', offsetM: -26 },
  '17': { level: 17, situation: 'p108a', offsetM: -10 },
  '18': { level: 18, situation: 'w201c', offsetM: -6 },
  '19': { level: 19, situation: 'tunnel', offsetM: 50 },
  '20': { level: 20, situation: 'finish', offsetM: -26 },
  endless: { level: 9, situation: 'w215b', offsetM: 26, framing: CAR_FRAMING },
};

async function renderCover(
  name: string,
  { level, situation, offsetM, framing = STREET_FRAMING }: Cover,
): Promise<void> {
  const viewport = {
    width: framing.width,
    height: VIEWPORT_HEIGHT,
    pixelRatio: (SUPERSAMPLING * WIDTH_PX) / framing.width,
  };
  const { simulation, driveUntil, capturePng } = await startOffscreenDrive({ level }, { viewport });
  const target = simulation.road.situations.find(({ spec: { request } }) =>
    [request.scenario, request.signId].includes(situation),
  );
  if (!target) throw new RangeError(`situation must occur in level ${level}, received ${situation}`);
  await driveUntil(() => simulation.car.distanceM >= target.anchorM + offsetM);
  const toPixels = (units: number) => Math.round(units * viewport.pixelRatio);
  await sharp(capturePng())
    .extract({
      left: 0,
      top: toPixels(framing.top - createView(viewport).top),
      width: toPixels(framing.width),
      height: toPixels(framing.height),
    })
    .resize(WIDTH_PX)
    .jpeg({ quality: 84, mozjpeg: true })
    .toFile(`assets/covers/${name}.jpg`);
}

async function renderCovers(selectedNames: string[]): Promise<void> {
  for (const [name, cover] of Object.entries(COVERS)) {
    if (selectedNames.length === 0 || selectedNames.includes(name)) await renderCover(name, cover);
  }
}

void renderCovers(process.argv.slice(2));
