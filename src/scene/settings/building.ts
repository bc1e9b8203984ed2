import { offsetPose, type Pose } from '../../road/geometry';
import type { Color } from '../graphics/color';
import { SHADOW_COLOR, SHADOW_OFFSET } from '../graphics/lighting';
import type { Painter } from '../graphics/painter';
import { getRampRatio } from '../interpolation';
import { type Cuboid, getCuboidSides } from '../props/cuboid';
import { createFacet, drawFacets } from '../props/mesh';
import { createModelProp } from '../props/model';
import { createFace, type Plane } from '../props/plane';
import type { Prop } from '../props/prop';
import { toGroundPoint } from '../world/course';
import type { Site } from '../world/types';
import {
  createRoof,
  getRoofSides,
  isGableEnd,
  paintGable,
  type Roof,
  WALL_SIDES,
  type WallSide,
} from './roof';

const EAVES_SHADOW_M = 0.4;
/** The flat colours fade out over this distance inside `detailDepthM`. */
const DETAIL_FADE_M = 10;
/** The fog has dissolved most of a building by then. */
const FAR_FADE = { hiddenDepthM: 166, opaqueDepthM: 148 };

export interface Wall {
  side: WallSide;
  widthM: number;
  heightM: number;
  isGableEnd: boolean;
}

export interface Building extends Cuboid {
  wallColor: Color;
  roof: Roof;
  /** Beyond this depth it is drawn in flat colours, with 3 calls instead of about 14. */
  detailDepthM?: number;
  /** Paints doors and windows, with the origin at the middle of the wall's lower edge. */
  paintWall?(painter: Painter, wall: Wall): void;
}

function decorateWall(painter: Painter, building: Building, side: WallSide): void {
  const { heightM, wallColor, roof } = building;
  const widthM = side === 'near' || side === 'far' ? building.widthM : building.lengthM;
  const wall = { side, widthM, heightM, isGableEnd: isGableEnd(roof, side) };
  if (wall.isGableEnd) {
    painter.paintTransformed({ y: heightM }, () => paintGable(painter, roof, { widthM, color: wallColor }));
  } else {
    const shadow = { x: -widthM / 2, y: heightM - EAVES_SHADOW_M, width: widthM, height: EAVES_SHADOW_M };
    painter.fillRect(shadow, SHADOW_COLOR);
  }
  building.paintWall?.(painter, wall);
}

/** Returns the walls and then the roof, of which a camera sees three or four planes. */
export function createBuilding(building: Building): Plane[] {
  const sides = getCuboidSides(building);
  const walls = WALL_SIDES.map((side) =>
    createFace(sides[side], {
      color: building.wallColor,
      decorate: (painter) => decorateWall(painter, building, side),
    }),
  );
  return [...walls, ...createRoof(building, building.roof)];
}

function paintShadow(painter: Painter, { widthM, lengthM, heightM }: Building, pose: Pose): void {
  const [x, z] = [widthM / 2, lengthM / 2];
  const tip = offsetPose(pose, heightM * SHADOW_OFFSET.rightM, heightM * SHADOW_OFFSET.forwardM);
  const outline = [
    offsetPose(pose, -x, z),
    offsetPose(pose, x, -z),
    offsetPose(tip, x, -z),
    offsetPose(tip, x, z),
    offsetPose(tip, -x, z),
  ];
  painter.fillArea(outline.map(toGroundPoint), SHADOW_COLOR);
}

function createBuildingProp(building: Building, pose: Pose): Prop {
  const { widthM, lengthM, wallColor, roof, detailDepthM } = building;
  const detailed = createModelProp({ widthM, lengthM, planes: createBuilding(building), sortBiasM: 2 }, pose);
  if (detailDepthM === undefined) return detailed;
  const walls = getCuboidSides(building);
  const facets = [
    ...WALL_SIDES.map((side) => createFacet(walls[side], wallColor)),
    ...getRoofSides(building, roof).map(({ corners, isGable }) =>
      createFacet(corners, isGable ? wallColor : roof.color),
    ),
  ];
  return {
    ...detailed,
    maxDepthM: FAR_FADE.hiddenDepthM,
    draw(frame, projection) {
      const { depthM } = projection;
      if (depthM >= detailDepthM) {
        const opacity = getRampRatio(depthM, FAR_FADE.hiddenDepthM, FAR_FADE.opaqueDepthM);
        return drawFacets(frame, facets, projection, opacity);
      }
      detailed.draw(frame, projection);
      const flatOpacity = 1 - (detailDepthM - depthM) / DETAIL_FADE_M;
      if (flatOpacity > 0) drawFacets(frame, facets, projection, flatOpacity);
    },
  };
}

/** Adds a building that is centred on `pose`, and its shadow by day. `pose` points along the road. */
export function addBuilding(site: Site, building: Building, pose: Pose): void {
  site.addProp(createBuildingProp(building, pose));
  if (!site.isNight) site.paintGround('overlay', (painter) => paintShadow(painter, building, pose));
}
