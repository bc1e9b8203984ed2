import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import type { Sign } from '../content/types';
import { sizes } from '../theme';
import { ListRow } from './ListRow';
import { SignImage } from './SignImage';

interface SignRowProps {
  sign: Sign;
  variant?: string | null;
  onPress: () => void;
  trailing?: ReactNode;
  /** What `trailing` shows, for screen readers. */
  statusLabel?: string;
}

export function SignRow({ sign, variant, onPress, trailing, statusLabel }: SignRowProps) {
  return (
    <ListRow
      aria-label={compact([sign.code, sign.nameVi, statusLabel]).join(', ')}
      title={sign.nameVi}
      details={[sign.code]}
      leading={<SignImage signId={sign.id} variant={variant} height={sizes.rowImage} />}
      trailing={trailing}
      onPress={() => onPress()}
    />
  );
}
