import type { SkColor } from '@shopify/react-native-skia';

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
interface CrossFade {
  setting: Setting;
  previousSetting: Setting;
  /** The route distance at which the setting changed. */
  changedAtM: number;
  /** 1 once only `setting` is shown. */
  fadeRatio: number;
}

export interface Backdrop extends CrossFade {
  landColor: SkColor;
}

function blendSettings(crossFade: CrossFade, isNight: boolean): Backdrop {
  const { setting, previousSetting, fadeRatio } = crossFade;
  const color = mixColors(
    SETTING_SCENERY[previousSetting].landColor,
    SETTING_SCENERY[setting].landColor,
    fadeRatio,
  );
  return { ...crossFade, landColor: toSkiaColor(color, getAmbientLight(isNight)) };
}

export function createBackdrop(setting: Setting, isNight: boolean): Backdrop {
  return blendSettings({ setting, previousSetting: setting, changedAtM: -Infinity, fadeRatio: 1 }, isNight);
}

export function updateBackdrop(backdrop: Backdrop, { simulation, camera, resources }: Frame): Backdrop {
  const { setting } = simulation.car.placement.section.profile;
  if (setting !== backdrop.setting) {
    const crossFade = {
      setting,
      previousSetting: backdrop.setting,
      changedAtM: camera.distanceM,
      fadeRatio: 0,
    };
    return blendSettings(crossFade, resources.isNight);
  }
  if (backdrop.fadeRatio === 1) return backdrop;
  const fadeRatio = getRampRatio(camera.distanceM - backdrop.changedAtM, 0, CROSS_FADE_M);
  return blendSettings({ ...backdrop, fadeRatio }, resources.isNight);
}

export function getPanoramaSource(setting: Setting, isNight: boolean): number {
  const { day, night } = PANORAMA_SOURCES[SETTING_SCENERY[setting].panorama];
  return isNight ? night : day;
}

function drawPanoramaImage(frame: Frame, setting: Setting, maxY: number, opacity: number): void {
  const { canvas, resources, camera } = frame;
  const { halfWidth } = frame.view;
  const { day, night, widthPx, heightPx } = PANORAMA_SOURCES[SETTING_SCENERY[setting].panorama];
  const image = resources.getImage(resources.isNight ? night : day);
  if (!image) return;
  const { width, heightAboveHorizon } = PANORAMA;
  const pixelsPerUnit = widthPx / width;
  const height = Math.min(heightPx / pixelsPerUnit, heightAboveHorizon + maxY);
  const source = { x: 0, y: 0, width: widthPx, height: height * pixelsPerUnit };
  const paint = selectOpacityPaint(resources.opacityPaints, opacity);
  const originX = -camera.pose.yawRad * FOCAL_LENGTH - width / 2;
  for (let x = originX + Math.floor((-halfWidth - originX) / width) * width; x < halfWidth; x += width) {
    const destination = { x, y: -heightAboveHorizon, width, height };
    canvas.drawImageRectOptions(image, source, destination, FILTER_LINEAR, MIPMAP_NONE, paint);
  }
}

/** Draws the panorama from its top down to `maxY`. */
export function drawPanorama(
  frame: Frame,
  { setting, previousSetting, fadeRatio }: Backdrop,
  { maxY, opacity }: { maxY: number; opacity: number },
): void {
  const newOpacity = opacity * fadeRatio;
  if (fadeRatio < 1)
    drawPanoramaImage(frame, previousSetting, maxY, (opacity - newOpacity) / (1 - newOpacity));
  drawPanoramaImage(frame, setting, maxY, newOpacity);
}

/** Covers the whole view with what lies behind the road and its scenery. */
export function drawBackdrop(frame: Frame, backdrop: Backdrop): void {
  const { halfWidth, bottom } = frame.view;
  const { colorPaint } = frame.resources;
  drawSky(frame);
  colorPaint.setColor(backdrop.landColor);
  frame.canvas.drawRect({ x: -halfWidth, y: 0, width: 2 * halfWidth, height: bottom }, colorPaint);
  drawPanorama(frame, backdrop, { maxY: bottom, opacity: 1 });
}
