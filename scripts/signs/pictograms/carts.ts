import { drawCircle, drawPath, drawRoundStroke } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawWheels } from './vehicleParts';

function drawHorse(color: string): Markup {
  const headAndTrunk = `M1 38 C8 31 12 20 21 15 Q20 10 22 7 L26 14 C36 17 41 23 46 32 C51 41 56 45 66 45
    C76 45 82 40 90 40 C102 40 109 50 107 62 Q105 73 99 81 L76 80 Q62 85 50 83 L27 80 C26 72 21 69 22 61
    C25 52 26 44 23 37 Q20 40 15 39 L9 45 H3 Q-1 43 1 38 Z`;
  const raisedForeleg = `M27 76 C27 85 21 92 22 99 Q26 108 26 118 L31 125 L35 117 Q29 112 29 104 V94
    Q38 90 42 78 Z`;
  const plantedForeleg = 'M35 78 Q37 92 41 100 L42 118 L39 125 H45 Q49 119 47 113 V97 Q51 88 52 78 Z';
  const forwardHindLeg = 'M75 76 Q76 87 88 95 Q84 106 78 120 H84 Q86 108 95 96 Q95 92 88 84 L96 74 Z';
  const rearHindLeg =
    'M86 78 Q94 89 102 95 V118 L98 125 H105 Q109 118 107 112 Q107 101 109 94 Q102 86 100 76 Z';
  const tail = `M97 42 C104 35 111 39 114 47 C119 59 121 74 119 85 Q116 91 112 81 C110 70 113 54 108 46
    Q105 41 101 45 Z`;
  return [headAndTrunk, raisedForeleg, plantedForeleg, forwardHindLeg, rearHindLeg, tail]
    .map((part) => drawPath(part, { fill: color }))
    .join('');
}

/** Box: 250 × 127, facing left. */
export function drawHorseCart({ color }: PictogramColors): Markup {
  const loadedWagon = `M127 48 L136 40 L154 44 C168 48 168 21 196 21 C216 21 224 33 231 46 Q237 57 250 57 L240 91
    H129 V73 H122 L127 67 Z`;
  const driver = `M138 13 H145 V16 Q151 19 155 29 Q157 33 152 36 Q151 42 156 46 H135 L136 35 L123 39
    Q119 37 122 34 L132 32 V22 Q133 18 138 16 Z`;
  return [
    drawHorse(color),
    drawRoundStroke('M100 76 L130 79', 5, color),
    drawPath(loadedWagon, { fill: color }),
    drawPath(driver, { fill: color }),
    drawCircle([141, 7], 7, { fill: color }),
    drawWheels({ centerXs: [153, 216], centerY: 105.5, radius: 21.5 }, color),
  ].join('');
}

/** Box: 220 × 125, pushed to the left. */
export function drawHandcart({ color }: PictogramColors): Markup {
  const platform = 'M0 82 L154 48 L155 56 L142 58 L136 63 L69 76 L64 96 L44 80 L3 88 Z';
  const porter = `M174 14 H185 Q186 17 190 18 C198 23 203 30 204 40 L205 66 L220 110 V113 H195 Q194 110 202 108
    Q198 88 189 70 L177 82 L178 115 L156 114 Q150 112 165 106 L162 82 Q162 75 173 58 L172 56 L152 57 L155 47
    L169 45 Q175 30 174 14 Z`;
  return [
    drawWheels({ centerXs: [63], centerY: 97, radius: 28, tyreWidth: 8.5 }, color),
    drawPath(platform, { fill: color }),
    drawPath(porter, { fill: color }),
    drawCircle([176, 9], 9.5, { fill: color }),
  ].join('');
}
