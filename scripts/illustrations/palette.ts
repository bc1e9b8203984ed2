/** Linear light, where 1 is the display's white. A channel above 1 glows. */
export type Color = readonly number[];

export const GAMMA = 2.2;

function parseColor(hex: string): Color {
  return [1, 3, 5].map((offset) => (parseInt(hex.slice(offset, offset + 2), 16) / 255) ** GAMMA);
}

export function mixColors(from: Color, to: Color, ratio: number): Color {
  return from.map((channel, index) => channel + (to[index] - channel) * ratio);
}

export const PALETTE = {
  red: parseColor('#F0503C'),
  signRed: parseColor('#EB2F2F'),
  orange: parseColor('#FF7F2A'),
  yellow: parseColor('#FFD23A'),
  gold: parseColor('#FFBE2E'),
  lime: parseColor('#C8F169'),
  leaf: parseColor('#8FD14F'),
  green: parseColor('#35B66A'),
  teal: parseColor('#27B5B0'),
  blue: parseColor('#1F6FDB'),
  glass: parseColor('#27405A'),
  glassHighlight: parseColor('#6C9CC4'),
  lens: parseColor('#CDEBFA'),
  white: parseColor('#FFFFFF'),
  cream: parseColor('#FFF6E4'),
  concrete: parseColor('#E3D9C8'),
  steel: parseColor('#C4CAD6'),
  asphalt: parseColor('#737689'),
  charcoal: parseColor('#383C4E'),
  unlitRed: parseColor('#86403F'),
  unlitYellow: parseColor('#8C763C'),
  litGreen: parseColor('#35F59A').map((channel) => channel * 1.5),
  shadow: parseColor('#181634'),
};
