// What a setting or a landmark is given, and what it provides. Every pose is relative to its section.
import type { Random } from '../../content/random';
import type { Pose } from '../../road/geometry';
import type { CrossSection, Section, Strip } from '../../road/sectionTypes';
import type { Side } from '../../simulation/types';
import type { PANORAMA_SOURCES } from '../assets.generated';
import type { Frame } from '../frame';
import type { Color, Light } from '../graphics/color';
import type { Painter } from '../graphics/painter';
import type { Prop } from '../props/prop';
import type { Course } from './course';
import type { RouteSpan } from './routeSpans';

/**
 * From the lowest to the highest. Each layer is drawn for the whole view before the next. `lines` holds the
 * anti-aliased kerbs and markings, which then share one GPU draw.
 */
export const GROUND_LAYERS = ['terrain', 'verge', 'road', 'lines', 'overlay'] as const;
export type GroundLayer = (typeof GROUND_LAYERS)[number];

/** Paints in section coordinates: x is `pose.x` and y is `pose.z`. It may run again, with the same `random`. */
export type GroundPaint = (painter: Painter, random: Random) => void;

/** A small part of a section that is being decorated. */
export interface Site {
  section: Section;
  /** This section and those within the view distance of it, for scenery that continues across sections. */
  routeSpans: RouteSpan[];
  isNight: boolean;
  random: Random;
  /** The same for every site of a run, for choices that several sites share. */
  runSeed: number;
  addProp(prop: Prop): void;
  /** `getProps` runs every frame while the site is near. */
  addAnimation(getProps: (frame: Frame) => Prop[]): void;
  paintGround(layer: GroundLayer, paint: GroundPaint): void;
  /** Returns the distance to the nearest carriageway or landmark plot, of this section or its neighbours. */
  getClearance(pose: Pose): number;
  /** Returns true where something tall would crowd a sign or a signal. `pose` points along the road. */
  isNearSign(pose: Pose): boolean;
}

/** At most 18 m of one strip. The offset of `getPose` is lateral, to the right of the strip's arc. */
export interface Stretch extends Site, Course {
  strip: Strip;
  /** Counts the strip's stretches. */
  index: number;
  /** The distance of its start along the strip. */
  startM: number;
  /** Lane counts are fractional on a taper. */
  getCrossSection(alongM: number): CrossSection;
  /** Returns the lateral offset of the edge of the asphalt. */
  getEdge(side: Side, alongM: number): number;
  roadsides: Record<Side, Roadside>;
}

/** One edge of a stretch or of a junction. The offset of `getPose` is the setback from the asphalt. */
export interface Roadside extends Site, Course {
  side: Side;
  /** Null on the edge of a junction. */
  stretch: Stretch | null;
  /** Like `getPose`, but pointing away from the road, so that a model's -z side faces the road. */
  getFacingPose(alongM: number, setbackM: number): Pose;
  /** Returns the setback from the nearest other road that has the right to build on a shared corner. */
  getCornerClearance(pose: Pose): number;
}

export interface EdgeBand {
  widthM: number;
  color: Color;
}

export interface SettingScenery {
  panorama: keyof typeof PANORAMA_SOURCES;
  /** Shows below the panorama wherever no ground is painted. */
  landColor: Color;
  /** Narrow bands outwards from the asphalt. Without a kerb, the road has painted edge lines. */
  kerb: EdgeBand[];
  /** Bands outwards from the asphalt, under the kerb and under every carriageway. */
  verge: EdgeBand[];
  decorateRoadside(roadside: Roadside): void;
  /** Adds what spans the road or stands on its median. */
  decorateStretch?(stretch: Stretch): void;
}

/** Ground that scenery keeps clear of, centred on the middle of its section. */
export interface Plot {
  /** Defaults to the length of the section. */
  lengthM?: number;
  /** How far it reaches from each edge of the asphalt. Both default to 0. */
  leftM?: number;
  rightM?: number;
  /** Turns it clockwise about its middle. */
  yawRad?: number;
}

/** The middle of a landmark's section. `alongM` counts from there, so it is negative on the near side. */
export type LandmarkSite = Pick<Stretch, keyof Site | 'getPose' | 'getEdge' | 'roadsides'>;

export interface LandmarkScenery {
  plot?: Plot;
  /** The sides on which the setting draws no kerb, verge or scenery. With both, it skips the stretch too. */
  replacedSides?: Side[];
  /** Replaces the ambient light on the section's ground, as in a tunnel. */
  groundLight?: Light;
  /** Runs for every stretch of the section, after the setting. */
  decorateStretch?(stretch: Stretch): void;
  /** Runs once. What it adds may reach 40 m along the road and 120 m to either side. */
  decorateSite?(site: LandmarkSite): void;
}
