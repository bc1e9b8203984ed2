const LEVEL_COVERS: number[] = [
  require('../../assets/covers/01.jpg'),
  require('../../assets/covers/02.jpg'),
  require('../../assets/covers/03.jpg'),
  require('../../assets/covers/04.jpg'),
  require('../../assets/covers/05.jpg'),
  require('../../assets/covers/06.jpg'),
  require('../../assets/covers/07.jpg'),
  require('../../assets/covers/08.jpg'),
  require('../../assets/covers/09.jpg'),
  require('../../assets/covers/10.jpg'),
  require('../../assets/covers/11.jpg'),
  require('../../assets/covers/12.jpg'),
  require('../../assets/covers/13.jpg'),
  require('../../assets/covers/14.jpg'),
  require('../../assets/covers/15.jpg'),
  require('../../assets/covers/16.jpg'),
  require('../../assets/covers/17.jpg'),
  require('../../assets/covers/18.jpg'),
  require('../../assets/covers/19.jpg'),
  require('../../assets/covers/20.jpg'),
];

export const ENDLESS_COVER: number = require('../../assets/covers/endless.jpg');

export function getLevelCover(levelId: number): number {
  return LEVEL_COVERS[levelId - 1];
}
