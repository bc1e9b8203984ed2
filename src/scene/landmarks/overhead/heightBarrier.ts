import { CROSSINGS_SPRITES } from '../../assets.generated';
import type { Painter } from '../../graphics/painter';
import { selectOpacityPaint } from '../../graphics/paints';
import { getNearOpacity } from '../../props/nearFade';
import type { Prop } from '../../props/prop';
import type { LandmarkScenery } from '../../world/types';
import { addSlabShadow } from '../parts/ground';
import { getCenteredBox, paintMirrored } from '../parts/painting';
import { LANDMARK_COLORS } from '../parts/palette';
import { paintSignboard } from '../parts/signboard';
import { createFlatProp, getSpan, VERGE_CLEARANCE_M } from '../parts/span';
import { fillStripes, HAZARD_STRIPES, RED_STRIPES } from '../parts/stripes';

const BEAM = { bottomM: 3.75, heightM: 0.45 };
const POST = { setbackM: 0.5, widthM: 0.4, heightM: 4.45, braceM: 0.9 };
/** The beam is lower than the camera, so it would sweep down across the car. */
const FADE_DEPTH_M = 8;

function paintPortal(painter: Painter, halfWidthM: number): void {
  const { setbackM, widthM, heightM, braceM } = POST;
  const x = halfWidthM + setbackM;
  painter.paintReflective(() => {
    paintMirrored(painter, () => {
      painter.fillLine(
        { from: [x + 0.1, BEAM.bottomM - braceM], to: [x - braceM, BEAM.bottomM + 0.1], width: 0.16 },
        LANDMARK_COLORS.darkSteel,
      );
      fillStripes(painter, { x, y: 0, width: widthM, height: heightM }, HAZARD_STRIPES);
      painter.fillRect({ x: x - 0.2, y: 0, width: widthM + 0.4, height: 0.6 }, LANDMARK_COLORS.concrete);
    });
    fillStripes(painter, getCenteredBox(2 * (x + 2 * widthM), BEAM.bottomM, BEAM.heightM), {
      ...RED_STRIPES,
      stripeM: 0.6,
    });
  });
  paintSignboard(painter, {
    caption: CROSSINGS_SPRITES.heightCaption,
    color: LANDMARK_COLORS.gold,
    capHeightM: 0.4,
    x: halfWidthM / 2,
    y: BEAM.bottomM + 0.34,
  });
}

function fadeNearCamera(prop: Prop): Prop {
  return {
    ...prop,
    draw(frame, projection) {
      const opacity = getNearOpacity(frame, projection.depthM, FADE_DEPTH_M);
      if (opacity === 0) return;
      if (opacity < 1) frame.canvas.saveLayer(selectOpacityPaint(frame.resources.opacityPaints, opacity));
      prop.draw(frame, projection);
      if (opacity < 1) frame.canvas.restore();
    },
  };
}

export const heightBarrier: LandmarkScenery = {
  plot: { lengthM: 40, leftM: VERGE_CLEARANCE_M, rightM: VERGE_CLEARANCE_M },
  decorateSite(site) {
    const { center, halfWidthM } = getSpan(site);
    const widthM = 2 * (halfWidthM + POST.setbackM + 2 * POST.widthM);
    site.addProp(
      fadeNearCamera(createFlatProp(center, { widthM }, (painter) => paintPortal(painter, halfWidthM))),
    );
    addSlabShadow(site, center, { widthM, lengthM: BEAM.heightM, heightM: BEAM.bottomM });
  },
};
