export { colors, nightColors, tabColors, type ColorName } from './colors';
export { radius, shadows, sizes, spacing } from './layout';
export { motion } from './motion';
export { fontFamilies, typography, type TextVariant } from './typography';
