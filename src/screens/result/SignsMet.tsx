import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chevron } from '../../components/Chevron';
import { FullBleed } from '../../components/FullBleed';
import { Section } from '../../components/Section';
import { SignRow } from '../../components/SignRow';
import { StatusBadge } from '../../components/StatusBadge';
import { getSign } from '../../content/signs';
import type { SignSummary } from '../../drive/runSummary';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme';

/** A long Endless run meets hundreds of signs. */
const INITIAL_ROW_COUNT = 12;

export function SignsMet({ signs }: { signs: SignSummary[] }) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <Section title={t('result.signsMet')}>
      <FullBleed>
        {signs.slice(0, rowCount).map((sign) => (
          <SignSummaryRow key={sign.signId} {...sign} />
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

function SignSummaryRow({ signId, verdict }: SignSummary) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const verdictLabel = verdict ? t(`result.verdict.${verdict}`) : undefined;

  return (
    <SignRow
      sign={getSign(signId)}
      trailing={
        <View style={styles.trailing}>
          {verdictLabel && (
            <StatusBadge label={verdictLabel} status={verdict === 'correct' ? 'success' : 'failure'} />
          )}
          <Chevron />
        </View>
      }
      statusLabel={verdictLabel}
      onPress={() => navigation.navigate('SignDetail', { signId })}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
