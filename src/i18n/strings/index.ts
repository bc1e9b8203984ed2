export { common } from './common';
export { fine } from './fine';
