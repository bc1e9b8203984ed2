// What every bridge has.
import { RIVER_SPRITES } from '../../assets.generated';
import type { Color } from '../../graphics/color';
import { SHADOW_COLOR } from '../../graphics/lighting';
import type { Painter } from '../../graphics/painter';
import { createBillboard } from '../../props/spriteProps';
import { addFence, type Fence } from '../../settings/fence';
import { type Band, fillBand } from '../../world/course';
import { SIDES } from '../../world/stripGeometry';
import type { LandmarkScenery, LandmarkSite, Stretch } from '../../world/types';
import { addRiverWithBoats } from './river';

const SHADOW_WIDTHS_M = { left: 0.7, right: 1.5 };
const DECK_LIP_M = 0.2;

interface BridgeDesign extends Pick<LandmarkScenery, 'decorateSite'> {
  /** From the asphalt to the parapet. */
  footwayM: number;
  footwayColor: Color;
  paintParapet: Fence['paint'];
  /** Paints over the asphalt and its lines. */
  paintDeck?(painter: Painter, stretch: Stretch): void;
}

/** Fills the width of the carriageway, for the whole stretch or for `range` of it. */
export function fillCarriageway(
  painter: Painter,
  stretch: Stretch,
  color: Color,
  range: Partial<Band> = {},
): void {
  fillBand(
    painter,
    stretch,
    { fromOffsetM: stretch.getEdge('left', 0), toOffsetM: stretch.getEdge('right', 0), ...range },
    color,
  );
}

function addEndPosts(site: LandmarkSite, setbackM: number): void {
  const halfLengthM = site.section.lengthM / 2;
  for (const side of SIDES) {
    for (const alongM of [-halfLengthM, halfLengthM]) {
      site.addProp(
        createBillboard(RIVER_SPRITES.stripedPost, site.roadsides[side].getPose(alongM, setbackM), {
          scale: 1.1,
        }),
      );
    }
  }
}

export function createBridge({
  footwayM,
  footwayColor,
  paintParapet,
  paintDeck,
  decorateSite,
}: BridgeDesign): LandmarkScenery {
  return {
    replacedSides: SIDES,
    decorateStretch(stretch) {
      for (const side of SIDES) {
        const roadside = stretch.roadsides[side];
        roadside.paintGround('verge', (painter) => {
          fillBand(
            painter,
            roadside,
            { fromOffsetM: 0, toOffsetM: footwayM + SHADOW_WIDTHS_M[side] },
            SHADOW_COLOR,
          );
          fillBand(painter, roadside, { fromOffsetM: -1, toOffsetM: footwayM + DECK_LIP_M }, footwayColor);
        });
        addFence(roadside, {
          setbackM: footwayM,
          paint: (painter, lengthM) => painter.paintReflective(() => paintParapet(painter, lengthM)),
        });
      }
      if (paintDeck) stretch.paintGround('overlay', (painter) => paintDeck(painter, stretch));
    },
    decorateSite(site) {
      addRiverWithBoats(site);
      addEndPosts(site, footwayM);
      decorateSite?.(site);
    },
  };
}
