import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chevron } from '../../components/Chevron';
import { FullBleed } from '../../components/FullBleed';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { SignRow } from '../../components/SignRow';
import { getSign } from '../../content/signs';
import type { SignSummary } from '../../drive/runSummary';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { colors } from '../../theme';

/** A long Endless run meets hundreds of signs. */
const INITIAL_ROW_COUNT = 12;
const VERDICT_ICONS = {
  correct: { name: 'checkmark-circle', color: colors.onAccent },
  wrong: { name: 'close-circle', color: colors.danger },
} as const;

export function SignsMet({ signs }: { signs: SignSummary[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <Section title={t('result.signsMet')}>
      <FullBleed>
        {signs.slice(0, rowCount).map(({ signId, verdict }) => (
          <SignRow
            key={signId}
            sign={getSign(signId)}
            trailing={verdict ? <Icon {...VERDICT_ICONS[verdict]} /> : <Chevron />}
            statusLabel={verdict ? t(`result.verdict.${verdict}`) : undefined}
            onPress={() => navigation.navigate('SignDetail', { signId })}
          />
        ))}
      </FullBleed>
      {signs.length > rowCount && (
        <Button
          variant="secondary"
          label={t('result.showAllSigns', { count: signs.length })}
          onPress={() => setRowCount(signs.length)}
        />
      )}
    </Section>
  );
}
