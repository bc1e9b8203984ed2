import { drawPath } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { createCirclePath, drawBody, drawWheels } from './vehicleParts';

/** Box: 216 × 192. */
export function drawCarFront(colors: PictogramColors): Markup {
  const body = `M48 0 H168 C179 0 187 6 189 16 L200 86 C208 87 216 93 216 101 V138 Q214 146 207 151 H174
    Q108 161 42 151 H9 Q2 146 0 138 V101 C0 93 8 87 16 86 L27 16 C29 6 37 0 48 0 Z`;
  const windscreen = `M60 13 H156 C168 13 177 19 179 27 L186 69 Q187 78 177 78 Q108 72 39 78 Q29 78 30 69
    L37 27 C39 19 48 13 60 13 Z`;
  const grille =
    'M53 98 Q108 91 163 98 V105 H53 Z M53 113 H163 V123 H53 Z M53 131 H163 V138 Q108 145 53 138 Z';
  const headlights = [createCirclePath([28, 111], 15), createCirclePath([188, 111], 15)];
  const tyres = 'M9 146 H42 V183 C42 195 9 195 9 183 Z M174 146 H207 V183 C207 195 174 195 174 183 Z';
  return (
    drawBody(body, [windscreen, grille, ...headlights], colors) + drawPath(tyres, { fill: colors.color })
  );
}

/** Box: 242 × 102, facing left. */
export function drawCarSide(colors: PictogramColors): Markup {
  const body = `M0 56 Q0 48 8 47 L69 40 L92 7 Q97 0 106 0 H163 Q179 0 190 12 L215 38 Q226 48 242 49 V81
    L208 83 H10 Q0 82 0 74 Z`;
  const windows = ['M82 40 L101 13 H138 V40 Z', 'M146 13 H166 Q170 13 173 16 L196 40 H146 Z'];
  const wheels = drawWheels({ centerXs: [33, 187], centerY: 81, radius: 21 }, colors.color);
  return drawBody(body, windows, colors) + wheels;
}
