import type { Color } from '../../../../src/scene/graphics/color';
import type { ArtPainter } from '../../artPainter';
import type { SpriteArtwork } from '../../types';

interface Poster {
  /** The small line, then the headline. */
  lines: [string, string];
  paperColor: Color;
  inkColor: Color;
  /** Path data and colours, within 1.7 m of the origin. */
  picture: [string, Color][];
}

const SUN = 'M-1.6 0A1.6 1.6 0 0 0 1.6 0A1.6 1.6 0 0 0 -1.6 0Z';

// No poster is white on green or blue, which would look like a guide sign.
const POSTERS: Poster[] = [
  {
    lines: ['KHÁM PHÁ VỊNH', 'HẠ LONG'],
    paperColor: '#d6f3ee',
    inkColor: '#12707a',
    picture: [
      ['M-1.7 -1.2L-1.5 .6L-1 1.1L-.6 .5L-.3 -1.2ZM.7 -1.2L1 .2L1.4 .4L1.7 -1.2Z', '#6bb9a0'],
      ['M-.1 -.6V1.6Q1.3 .9 1 -.6ZM-.3 -.6V.9Q-1.3 .4 -1.1 -.6Z', '#f2603c'],
      ['M-1.5 -.65L1.5 -.75L1 -1.25H-1Z', '#6d4c40'],
      ['M-1.7 -1.2H1.7V-1.6H-1.7Z', '#2fa8b8'],
    ],
  },
  {
    lines: ['ĐÃ UỐNG RƯỢU BIA', 'KHÔNG LÁI XE'],
    paperColor: '#d9362f',
    inkColor: '#ffe27a',
    picture: [
      ['M-.9 1.4Q-1.1 -.1 -.1 -.3V-1.2H-.7V-1.45H.7V-1.2H.1V-.3Q1.1 -.1 .9 1.4Z', '#fff6e4'],
      ['M-1.5 1.2L-1.25 1.45L1.5 -1.2L1.25 -1.45Z', '#ffc233'],
    ],
  },
  {
    lines: ['BUÔN MA THUỘT', 'CÀ PHÊ'],
    paperColor: '#ffe9c4',
    inkColor: '#6b3d2a',
    picture: [
      [SUN, '#ffc76b'],
      ['M-.8 0H.8L.6 -1.5H-.6Z', '#6b3d2a'],
      ['M-.66 -1.05H.66L.6 -1.5H-.6Z', '#fffaf0'],
      ['M-1.1 0V.18H-.6V1.1H-.75L0 1.45L.75 1.1H.6V.18H1.1V0Z', '#8793a6'],
    ],
  },
  {
    lines: ['ĐÊM PHỐ CỔ', 'HỘI AN'],
    paperColor: '#5b3a8c',
    inkColor: '#ffd96b',
    picture: [
      ['M-.4 1.5H.4V-1H.12V-1.7H-.12V-1H-.4Z', '#ffd96b'],
      ['M-.4 1.25C-1.9 1 -1.5 -.6 -.4 -.8H.4C1.5 -.6 1.9 1 .4 1.25Z', '#f2503f'],
      ['M0 1.25Q-1.2 .3 0 -.8Q1.2 .3 0 1.25Z', '#ff9a4d'],
    ],
  },
  {
    lines: ['ĐẤT SEN HỒNG', 'ĐỒNG THÁP'],
    paperColor: '#fff4ee',
    inkColor: '#c8345c',
    picture: [
      ['M-1.6 -1.1Q0 -.4 1.6 -1.1Q0 -1.9 -1.6 -1.1Z', '#4cae5c'],
      ['M0 -.9Q-1.6 -.9 -1.7 .5Q-.5 .5 0 -.9Q.5 .5 1.7 .5Q1.6 -.9 0 -.9Z', '#ffa3c0'],
      ['M0 -.9Q-1.4 .3 0 1.6Q1.4 .3 0 -.9Z', '#f2679a'],
    ],
  },
  {
    lines: ['PHÍA TRƯỚC TAY LÁI', 'LÀ SỰ SỐNG'],
    paperColor: '#fffaf0',
    inkColor: '#d9362f',
    picture: [['M0 -1.4C-2.8 .4 -1 2.2 0 .8C1 2.2 2.8 .4 0 -1.4Z', '#f2503f']],
  },
  {
    lines: ['MÙA LÚA CHÍN', 'SA PA'],
    paperColor: '#fff0b8',
    inkColor: '#237a56',
    picture: [
      ['M-1.7 -.4L-.5 1.5L.3 .4L.8 1L1.7 -.4V-1.5H-1.7Z', '#519796'],
      ['M-1.7 -.4Q0 .6 1.7 -.6V-1.5H-1.7Z', '#f0c23e'],
      ['M-1.7 -.9Q0 0 1.7 -1V-1.3Q0 -.4 -1.7 -1.3Z', '#62b84e'],
    ],
  },
  {
    lines: ['BIỂN XANH', 'NHA TRANG'],
    paperColor: '#ffdcc4',
    inkColor: '#1f62b8',
    picture: [
      [SUN, '#ff9a4d'],
      ['M0 -.3V1.3L1 -.3ZM-.15 -.3V.9L-.8 -.3Z', '#fffaf0'],
      ['M-1.7 -.6Q-.85 -.1 0 -.6Q.85 -1 1.7 -.5V-1.6H-1.7Z', '#2f9fd0'],
    ],
  },
];

function paintPoster(painter: ArtPainter, { lines, paperColor, inkColor, picture }: Poster): void {
  painter.fillRect({ x: -5.5, y: 0, width: 11, height: 4.6 }, '#566274');
  painter.paintEmissive(() => {
    painter.fillRect({ x: -5.32, y: 0.3, width: 10.64, height: 4.12 }, paperColor);
    painter.paintTransformed({ x: -3.3, y: 2.35 }, () =>
      picture.forEach(([pathData, color]) => painter.fillPath(pathData, color)),
    );
    painter.fillLabel({ text: lines[0], x: 1.85, y: 3.4, capHeight: 0.62, maxWidth: 6.2 }, inkColor);
    painter.fillLabel({ text: lines[1], x: 1.85, y: 1.65, capHeight: 1.25, maxWidth: 6.2 }, inkColor);
  });
}

export const posters = POSTERS.map((poster): SpriteArtwork => ({
  bounds: { x: -5.5, y: 0, width: 11, height: 4.6 },
  pixelsPerM: 24,
  paint: (painter) => paintPoster(painter, poster),
}));

export const posterMast: SpriteArtwork = {
  bounds: { x: -2, y: 0, width: 4, height: 7.2 },
  pixelsPerM: 20,
  paint(painter) {
    painter.fillPath('M-2 7.2L0 5.6L2 7.2H1.6L0 5.95L-1.6 7.2Z', '#566274');
    painter.fillRect({ x: -0.4, y: 0, width: 0.8, height: 7.2 }, '#aab4c2');
    painter.fillRect({ x: 0.1, y: 0, width: 0.3, height: 7.2 }, '#8793a6');
    painter.fillRect({ x: -0.8, y: 0, width: 1.6, height: 0.5 }, '#c9c3bf');
  },
};
