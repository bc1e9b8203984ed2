import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '../../components/Icon';
import type { Level } from '../../content/levelTypes';
import { colors } from '../../theme';

export type LevelFeature = Level['setting'] | Level['flags'][number];

const ICON_SIZE = 16;

/** Ionicons has no mountain, tunnel or road, so those are paths with its stroke weight. */
const GLYPHS: Record<LevelFeature, IconName | { path: string }> = {
  city: 'business-outline',
  suburb: 'home-outline',
  rural: 'leaf-outline',
  mountain: { path: 'M1 13.5 6 3l3.2 6.5L11 6.5l4 7ZM4.2 6.8 6 8.2l1.8-1.4' },
  expressway: { path: 'M5 2 2 14M11 2l3 12M8 2v2M8 6.5V9M8 11.5V14' },
  night: 'moon-outline',
  tunnel: { path: 'M1.5 14V8.5a6.5 6.5 0 0 1 13 0V14H11V9a3 3 0 0 0-6 0v5Z' },
  railway: 'train-outline',
  toll: 'cash-outline',
};

export function FeatureIcon({ feature }: { feature: LevelFeature }) {
  const glyph = GLYPHS[feature];
  if (typeof glyph === 'string') return <Icon name={glyph} size={ICON_SIZE} />;

  return (
    <Svg width={ICON_SIZE} height={ICON_SIZE}>
      <Path d={glyph.path} fill="none" stroke={colors.text} strokeLinecap="round" strokeLinejoin="round" />
    </Svg>
  );
}
