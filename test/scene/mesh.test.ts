import type { Frame } from '../../src/scene/frame';
import { getCuboidSides } from '../../src/scene/props/cuboid';
import { createFacet, drawFacets, type Facet } from '../../src/scene/props/mesh';

const SIDES = getCuboidSides({ widthM: 2, heightM: 2, lengthM: 2 });

/** Returns the vertex colours of each mesh that is drawn. */
function drawAhead(facets: Facet[], { isNight }: { isNight: boolean }) {
  const MakeVertices = jest.fn().mockReturnValue({ dispose: jest.fn() });
  const frame = {
    canvas: { drawVertices: jest.fn() },
    resources: { skia: { MakeVertices }, opacityPaints: [], isNight },
  };
  drawFacets(frame as unknown as Frame, facets, { rightM: 0, depthM: 20, yawRad: 0 });
  return MakeVertices.mock.calls.map(([, , , colors]) => colors);
}

test('omits a facet that faces away', () => {
  expect(drawAhead([createFacet(SIDES.far, '#ffffff')], { isNight: false })).toEqual([]);
});

test('a model that was drawn by day has its night colours in a night scene', () => {
  const facets = [createFacet(SIDES.near, '#ffffff')];
  drawAhead(facets, { isNight: false });

  const [[color]] = drawAhead(facets, { isNight: true });

  expect(color).toBe(facets[0].nightColor);
});
