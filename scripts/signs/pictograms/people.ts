import { drawCircle, drawPath, drawRoundStroke } from '../svg';
import type { Markup, PictogramColors } from '../types';
import { drawWheels } from './vehicleParts';

function drawGirl(color: string): Markup {
  const style = { fill: color };
  const head = drawCircle([48, 12.2], 12, style);
  const dress = drawPath(
    `M43 21Q44 26 38 27L34 49C31 61 26 71 20.5 80.5Q44 90 68 79C62 68 59 55 59 40
     V25.5Q51 27 52 21Z`,
    style,
  );
  const frontArm = drawPath('M41 26C25 28 27 52 6 64.5C-3 64 -1 75 7 72Q25 64 34 49L45 37Z', style);
  const rearArm = drawPath(
    'M59 25.5Q73 32 81 42Q82 45 80 48L74 64L85 67L87 75L71 70.5Q65 68 66.5 62L71 47L51 37Z',
    style,
  );
  const frontLeg = drawPath(
    'M26.5 80L18 114Q17 117 13 117L5 117.5Q2 119.5 5 121L20 124.5Q24 125 24.5 117C26 109 35 105 36 83Z',
    style,
  );
  const rearLeg = drawPath(
    'M52 83C60 94 72 102 80 109L77.5 121Q78 125 81 123L86 117L90.5 107C82 100 79 88 61 80Z',
    style,
  );
  return [head, dress, frontArm, rearArm, frontLeg, rearLeg].join('');
}

function drawBoy(color: string): Markup {
  const style = { fill: color };
  const head = drawCircle([104, 32], 10.4, style);
  const torso = drawPath('M100 39V67L100 75L112 84L127 77Q121 67 122 58L119 43.5Q109 45 109.5 39Z', style);
  const frontArm = drawPath('M101 43C94 50 91 61 84 67L83 74Q90 77 93 73L107 57Z', style);
  const rearArm = drawPath(
    'M113 43.5C132 41 144 57 142 76C147 87 128 87 134 76C135 68 130 60 117 56Z',
    style,
  );
  const frontLeg = drawPath(
    'M100.5 69C97 86 93 99 92 112Q91 117 86 116L83 120L99 124C101 109 106 95 115 79Z',
    style,
  );
  const rearLeg = drawPath(
    'M124 72Q128 84 136 88L156 97L152 114Q150 117 148.5 114L147.5 104.5L127 98Q119 94 109 80Z',
    style,
  );
  return [head, torso, frontArm, rearArm, frontLeg, rearLeg].join('');
}

/** A girl leading a boy by the hand, running left. Box: 156 × 125. */
export function drawChildren({ color }: PictogramColors): Markup {
  return drawGirl(color) + drawBoy(color);
}

/** Riding left. Box: 164 × 152. */
export function drawCyclist({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const wheels = drawWheels({ centerXs: [29, 134.5], centerY: 122.5, radius: 29, tyreWidth: 8.2 }, color);
  const frame = drawRoundStroke('M52 67L42 102M50 81H108M48 90L90 121L108 81M112 83L134 120', 5.6, color);
  const forkAndChainStay = drawRoundStroke('M42.5 102Q39 120 30 122.5M92 122.3H136', 4, color);
  const head = drawCircle([85.5, 12.6], 12.7, style);
  const torsoAndArm = drawPath(
    `M97 24Q104 20 107 28L124 72Q125 83 116 84H97V72L85 44.5L52 66C41 73 36 63 43 59Z`,
    style,
  );
  const leg = drawPath(
    `M100 72L78 73.5Q68 75 69.5 86L85.5 129.5L79 132C74 134 77 140 81 138L99.5 131L95 127
     L83 93Q82 84 91 83.7H100Z`,
    style,
  );
  return [wheels, frame, forkAndChainStay, head, torsoAndArm, leg].join('');
}

/** A worker shovelling a heap on the right. Box: 221 × 166. */
export function drawRoadWorker({ color }: PictogramColors): Markup {
  const style = { fill: color };
  const head = drawCircle([115.5, 15], 15, style);
  const torso = drawPath(
    `M55 14C67 11 80 9 87 13L98 20L105 16L113 28Q108 32 112 35L101 59Q90 66 87 74L92 85
     L65 91L45 67Q47 59 52 53L67 29Z`,
    style,
  );
  const rearArm = drawPath('M59 13Q45 15 42 24Q38 36 38 51C28 55 34 66 42 62L46 56L54 29L71 27Z', style);
  const frontArm = drawPath(
    `M109 32Q120 39 119 48L115 73L125 99C130 116 113 114 110 104L111 95C102 83 100 73 101.5 59
     L93 48Z`,
    style,
  );
  const rearLeg = drawPath(
    `M46 64C41 79 38 95 36 109L29 111L8 137Q-2 140 0.5 144L12 162Q16 167 25 165C23 160 17 157 21 147
     L53 121L65 89L78 78Z`,
    style,
  );
  const frontLeg = drawPath(
    `M63 86C67 97 74 106 80 114L79 123L84 163Q84 165.5 87 165.5H115Q120 163 114 160L102.5 157
     L100.5 113C99 100 93 86 86 72Z`,
    style,
  );
  const shovel = drawPath('M39 57L141 119', { stroke: color, strokeWidth: 7 });
  const heap = drawPath(
    'M123 165.5L137 115C140 104 150 111 155 100Q158 90 167 90.5Q177 88 180 95L221 165.5Z',
    style,
  );
  return [head, torso, rearArm, frontArm, rearLeg, frontLeg, shovel, heap].join('');
}
