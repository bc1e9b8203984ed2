import { colors, sizes } from '../theme';
import { Icon } from './Icon';

/** Ends a row or card that opens another screen. */
export function Chevron() {
  return <Icon name="chevron-forward" size={sizes.smallIcon} color={colors.textSecondary} />;
}
