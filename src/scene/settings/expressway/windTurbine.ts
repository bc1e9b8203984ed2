import { pickNumber } from '../../../content/random';
import type { Artwork } from '../../graphics/resources';
import { createModelProp } from '../../props/model';
import { createPlane, placeArtwork } from '../../props/plane';
import type { Roadside } from '../../world/types';

const TURBINE = { hubHeightM: 22, bladeM: 9.5, bladeCount: 3, speedRadPerSec: 1.1 };
const COLORS = { lit: '#ffffff', shaded: '#c9d4e2', tip: '#f2503f' };

const TOWER = createPlane({ origin: [0, 0, 0], shade: 0, isTwoSided: true }, (painter) => {
  const topY = TURBINE.hubHeightM;
  // prettier-ignore
  painter.fillQuad([[-0.7, 0], [0.7, 0], [0.34, topY], [-0.34, topY]], COLORS.lit);
  // prettier-ignore
  painter.fillQuad([[0.1, 0], [0.7, 0], [0.34, topY], [0.05, topY]], COLORS.shaded);
});

const ROTOR: Artwork = {
  shade: 0,
  paint(painter) {
    const { bladeM, bladeCount } = TURBINE;
    for (let index = 0; index < bladeCount; index++) {
      painter.paintTransformed({ rotationRad: (2 * Math.PI * index) / bladeCount }, () => {
        // prettier-ignore
        painter.fillQuad([[-0.3, 0], [0.6, 0], [0.16, bladeM], [-0.16, bladeM]], COLORS.lit);
        painter.fillRect({ x: -0.18, y: bladeM - 1.3, width: 0.38, height: 1.3 }, COLORS.tip);
      });
    }
    painter.fillRect({ x: -0.5, y: -0.5, width: 1, height: 1 }, COLORS.shaded);
    if (painter.isNight) painter.fillGlow({ x: 0, y: 0, radius: 1.2 }, '#ff5a4aff');
  },
};

export function addWindTurbine(roadside: Roadside, setbackM: number): void {
  const pose = roadside.getPose(0, setbackM);
  const phaseRad = pickNumber(roadside.random, 0, 2 * Math.PI);
  if (roadside.getClearance(pose) < TURBINE.bladeM) return;
  roadside.addAnimation(({ timeSec }) => {
    const sin = Math.sin(phaseRad - timeSec * TURBINE.speedRadPerSec);
    const cos = Math.cos(phaseRad - timeSec * TURBINE.speedRadPerSec);
    const rotor = placeArtwork(ROTOR, {
      origin: [0, TURBINE.hubHeightM, 0],
      xAxis: [cos, sin, 0],
      yAxis: [-sin, cos, 0],
      isTwoSided: true,
    });
    return [createModelProp({ widthM: 2 * TURBINE.bladeM, lengthM: 0, planes: [TOWER, rotor] }, pose)];
  });
}
