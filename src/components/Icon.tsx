import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, sizes } from '../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = sizes.icon, color = colors.text }: IconProps) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
