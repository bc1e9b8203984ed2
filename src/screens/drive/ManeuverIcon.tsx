import Svg, { Path } from 'react-native-svg';

import type { Direction, Maneuver } from '../../road/types';

const MANEUVER_PATHS: Record<Maneuver, string> = {
  straight: 'M12 21V4M7 9l5-5 5 5',
  left: 'M17 21v-8a4 4 0 0 0-4-4H5M9.5 4.5 5 9l4.5 4.5',
  right: 'M7 21v-8a4 4 0 0 1 4-4h8M14.5 4.5 19 9l-4.5 4.5',
  uturn: 'M18 21V9A5 5 0 0 0 8 9v9M4 14l4 4 4-4',
  permitted: 'M12 21V3M9 6l3-3 3 3M12 18a4 4 0 0 0-4-4H3M6 11l-3 3 3 3M12 18a4 4 0 0 1 4-4h5M18 11l3 3-3 3',
  stop: 'M7 21v-1c0-4 8-2 8-7V9M11.5 12 15 8.5l3.5 3.5M10 4h10',
  park: 'M8 20V4h5a4.5 4.5 0 0 1 0 9H8',
  overtake: 'M14 22c0-4-7-2-7-7V4M3.5 7.5 7 4l3.5 3.5M15 8h4v7h-4z',
  merge: 'M9 21V4M5 8l4-4 4 4M18 21c0-6-9-4-9-10',
};
const JUNCTION_PATHS: Record<NonNullable<Direction['junctionKind']>, Partial<Record<Maneuver, string>>> = {
  roundabout: {
    right: 'M8 21v-7a4 4 0 0 1 0-8 4 4 0 0 1 0 8M12 10h9M18 7l3 3-3 3',
    straight: 'M12 22v-4a4 4 0 0 1 0-8 4 4 0 0 1 0 8M12 10V2M9 5l3-3 3 3',
    left: 'M16 21v-7a4 4 0 0 1 0-8 4 4 0 0 1 0 8M12 10H3M6 7l-3 3 3 3',
  },
  fork: { right: 'M7 21V4M7 20c0-5 6-8 11-13M12.5 6.5h6v6' },
};

interface ManeuverIconProps extends Pick<Direction, 'maneuver' | 'junctionKind'> {
  size: number;
  color: string;
}

/** Ionicons has no turn arrows. */
export function ManeuverIcon({ maneuver, junctionKind, size, color }: ManeuverIconProps) {
  const path = (junctionKind && JUNCTION_PATHS[junctionKind][maneuver]) ?? MANEUVER_PATHS[maneuver];

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
