import range from 'lodash/range';

import { COLORS } from '../../palette';
import { drawAscendingPerson, drawDescendingPerson } from '../../pictograms/activities';
import { drawPedestrianCrossing } from '../../pictograms/pedestrians';
import { drawPath, drawRectangle, transformMarkup } from '../../svg';
import type { Artwork, ArtworkCatalog, Markup } from '../../types';
import { BLACK_ON_WHITE, WHITE_ON_BLUE, createBlueSquare, mirrorArtwork } from './panels';

/** The pedestrian walks left. */
function createCrossing(): Artwork {
  return createBlueSquare([
    drawPath('M192 63 344 298H40Z', { fill: COLORS.white }),
    transformMarkup(drawPedestrianCrossing(BLACK_ON_WHITE), { x: 78, y: 120, scale: 1.22, scaleY: 1.11 }),
  ]);
}

/** The stairs rise to the right. */
function drawStairs(): Markup {
  return range(5)
    .map((index) =>
      drawRectangle(
        { x: 22 + index * 65, y: 339 - index * 23, width: 80, height: 23.5 },
        { fill: COLORS.white },
      ),
    )
    .join('');
}

function createFootbridge(): Artwork {
  return createBlueSquare([
    drawStairs(),
    transformMarkup(drawAscendingPerson(WHITE_ON_BLUE), { x: 58, y: 70, scale: 1.02 }),
  ]);
}

function createUnderpass(): Artwork {
  return createBlueSquare([
    transformMarkup(drawStairs(), { x: 384, isMirrored: true }),
    transformMarkup(drawDescendingPerson(WHITE_ON_BLUE), { x: 39, y: 44, scale: 1.02 }),
  ]);
}

export const CROSSING_ARTWORK: ArtworkCatalog = {
  i423a: () => mirrorArtwork(createCrossing()),
  i423b: createCrossing,
  i424a: createFootbridge,
  i424b: () => mirrorArtwork(createFootbridge()),
  i424c: createUnderpass,
  i424d: () => mirrorArtwork(createUnderpass()),
};
