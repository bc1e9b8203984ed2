import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import appConfig from '../../app.json';
import { createCar } from './models/car';
import { createSignpost } from './models/streetFurniture';
import { renderScene } from './renderScene';
import { groupSolids, placeSolid } from './solids';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/app');
const SIZE_PX = 1024;
const IMAGE_SIZE = { width: SIZE_PX, height: SIZE_PX };
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };
/** A launcher may mask everything outside the central 61% of an adaptive icon. */
const ADAPTIVE_PADDING_PX = 196;

/** The car from the front, beside a sign. Android tints it, so only its alpha counts. */
const MONOCHROME_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}" viewBox="-54 -54 108 108">
  <mask id="openings">
    <rect x="-54" y="-54" width="108" height="108" fill="white"/>
    <g fill="black" stroke="black" stroke-width="2" stroke-linejoin="round" stroke-linecap="round">
      <path id="windscreen" d="M-9.5-9h19l2.5 7h-24z"/>
      <path id="grille" d="M-4 8h8"/>
      <circle id="left-headlight" cx="-12.5" cy="7" r="2.5"/>
      <circle id="right-headlight" cx="12.5" cy="7" r="2.5"/>
    </g>
  </mask>
  <circle id="sign" cx="15" cy="-12" r="8" fill="none" stroke="black" stroke-width="3.5"/>
  <path id="sign-bar-and-pole" d="M12.5-12h5M15-4v25.5" stroke="black" stroke-width="3" stroke-linecap="round"/>
  <g mask="url(#openings)" transform="translate(-6.5 5) scale(0.82)">
    <rect id="roof-plate" x="-9" y="-23" width="18" height="7.5" rx="2"/>
    <path id="cabin" d="M-10.5-10h21l4.5 12h-30z" stroke="black" stroke-width="8" stroke-linejoin="round"/>
    <rect id="body" x="-21" y="-1.5" width="42" height="18" rx="6.5"/>
    <rect id="left-wheel" x="-18.5" y="11" width="8" height="11" rx="2.5"/>
    <rect id="right-wheel" x="10.5" y="11" width="8" height="11" rx="2.5"/>
  </g>
</svg>`;

async function renderLogo(): Promise<Buffer> {
  const signpost = await createSignpost({ style: 'prohibitory', text: '50', height: 2.55 });
  const scene = groupSolids([
    placeSolid(await createCar(), { x: -0.2, z: 0.55, yawDeg: 24, scale: 1.12 }),
    placeSolid(signpost, { x: 1.2, z: -0.5, yawDeg: -8, scale: 0.84 }),
  ]);
  return sharp(renderScene(scene, IMAGE_SIZE), { raw: { ...IMAGE_SIZE, channels: 4 } })
    .png()
    .toBuffer();
}

async function renderAppIcons(): Promise<void> {
  const logo = await renderLogo();
  const padding = ADAPTIVE_PADDING_PX;
  const images = {
    // The App Store rejects an icon that has an alpha channel.
    icon: sharp(logo).flatten({ background: appConfig.expo.android.adaptiveIcon.backgroundColor }),
    'adaptive-foreground': sharp(logo)
      .resize(SIZE_PX - 2 * padding)
      .extend({ top: padding, right: padding, bottom: padding, left: padding, background: TRANSPARENT }),
    'adaptive-monochrome': sharp(Buffer.from(MONOCHROME_SVG)),
    splash: sharp(logo),
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, image] of Object.entries(images)) {
    await image
      .png({ compressionLevel: 9, adaptiveFiltering: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void renderAppIcons();
