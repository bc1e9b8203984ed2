import type { SkPaint } from '@shopify/react-native-skia';

import type { Setting } from '../../content/types';
import { PANORAMA_SOURCES } from '../assets.generated';
import type { Frame } from '../frame';
import { mixColors, toSkiaColor } from '../graphics/color';
import { getAmbientLight } from '../graphics/lighting';
import { selectOpacityPaint } from '../graphics/paints';
import { FILTER_LINEAR, MIPMAP_NONE } from '../graphics/skiaEnums';
import { getRampRatio } from '../interpolation';
import { SETTING_SCENERY } from '../settings';
import { FOCAL_LENGTH } from '../viewport';
import { PANORAMA } from './palette';
import { drawSky } from './sky';

const CROSS_FADE_M = 36;

/** The setting whose panorama is shown, and the one that it is replacing. */
export interface Backdrop {
  setting: Setting;
  previousSetting: Setting;
  /** The route distance at which the setting changed. */
  changedAtM: number;
}

export function createBackdrop(setting: Setting): Backdrop {
  return { setting, previousSetting: setting, changedAtM: -Infinity };
}

export function updateBackdrop(backdrop: Backdrop, { simulation, camera }: Frame): Backdrop {
  const { setting } = simulation.car.placement.section.profile;
  if (setting === backdrop.setting) return backdrop;
  return { setting, previousSetting: backdrop.setting, changedAtM: camera.distanceM };
}

export function getPanoramaSource(setting: Setting, isNight: boolean): number {
  const { day, night } = PANORAMA_SOURCES[SETTING_SCENERY[setting].panorama];
  return isNight ? night : day;
}

function getCrossFadeRatio({ camera }: Frame, { changedAtM }: Backdrop): number {
  return getRampRatio(camera.distanceM - changedAtM, 0, CROSS_FADE_M);
}

function drawPanoramaImage(frame: Frame, setting: Setting, maxY: number, paint: SkPaint): void {
  const { canvas, resources, view, camera } = frame;
  const image = resources.getImage(getPanoramaSource(setting, resources.isNight));
  if (!image) return;
  const { widthPx, heightPx } = PANORAMA_SOURCES[SETTING_SCENERY[setting].panorama];
  const source = { x: 0, y: 0, width: widthPx, height: heightPx };
  const pixelsPerUnit = widthPx / PANORAMA.width;
  source.height = Math.min(heightPx, (PANORAMA.heightAboveHorizon + maxY) * pixelsPerUnit);
  const originX = -camera.pose.yawRad * FOCAL_LENGTH - PANORAMA.width / 2;
  const firstX = originX + Math.floor((-view.halfWidth - originX) / PANORAMA.width) * PANORAMA.width;
  for (let x = firstX; x < view.halfWidth; x += PANORAMA.width) {
    const destination = {
      x,
      y: -PANORAMA.heightAboveHorizon,
      width: PANORAMA.width,
      height: source.height / pixelsPerUnit,
    };
    canvas.drawImageRectOptions(image, source, destination, FILTER_LINEAR, MIPMAP_NONE, paint);
  }
}

/** Draws the panorama from its top down to `maxY`. */
export function drawPanorama(
  frame: Frame,
  backdrop: Backdrop,
  { maxY, opacity }: { maxY: number; opacity: number },
): void {
  const { opacityPaints } = frame.resources;
  const newOpacity = opacity * getCrossFadeRatio(frame, backdrop);
  if (newOpacity < opacity) {
    const oldOpacity = (opacity - newOpacity) / (1 - newOpacity);
    drawPanoramaImage(frame, backdrop.previousSetting, maxY, selectOpacityPaint(opacityPaints, oldOpacity));
  }
  drawPanoramaImage(frame, backdrop.setting, maxY, selectOpacityPaint(opacityPaints, newOpacity));
}

function drawLand(frame: Frame, backdrop: Backdrop): void {
  const { canvas, view, resources } = frame;
  const color = mixColors(
    SETTING_SCENERY[backdrop.previousSetting].landColor,
    SETTING_SCENERY[backdrop.setting].landColor,
    getCrossFadeRatio(frame, backdrop),
  );
  resources.colorPaint.setColor(toSkiaColor(color, getAmbientLight(resources.isNight)));
  canvas.drawRect(
    { x: -view.halfWidth, y: 0, width: 2 * view.halfWidth, height: view.bottom },
    resources.colorPaint,
  );
}

/** Covers the whole view with what lies behind the road and its scenery. */
export function drawBackdrop(frame: Frame, backdrop: Backdrop): void {
  drawSky(frame);
  drawLand(frame, backdrop);
  drawPanorama(frame, backdrop, { maxY: frame.view.bottom, opacity: 1 });
}
