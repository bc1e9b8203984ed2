import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { MistakeImage } from '../../components/MistakeImage';
import { getFineRule } from '../../content/fineRules';
import type { ViolationSummary } from '../../drive/runSummary';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { useMistakes } from '../../hooks/queries/useMistakes';
import { formatFineAmount, formatLicenceSanction, formatShortDecreeRef } from '../../i18n/formatters';
import { getLocalizedText } from '../../i18n/localizedContent';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { radius, sizes } from '../../theme';

export function ViolationRow({ violation }: { violation: ViolationSummary }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const snapshotPath = useMistakes().find(({ id }) => id === violation.id)?.snapshotPath ?? null;
  const fineRule = getFineRule(violation.fineRuleId);
  const title = getLocalizedText(fineRule, 'title', useLanguage());
  const amount = formatFineAmount(fineRule, t);
  const sanction = formatLicenceSanction(fineRule, t);
  const hasDeduction = fineRule.pointsDeducted > 0;

  return (
    <ListRow
      aria-label={[title, amount, sanction, fineRule.decreeRef].join(', ')}
      title={title}
      details={compact([amount, !hasDeduction && sanction, formatShortDecreeRef(fineRule.decreeRef)])}
      leading={<MistakeImage mistake={{ ...violation, snapshotPath }} style={styles.image} />}
      trailing={hasDeduction && <Deduction pointCount={fineRule.pointsDeducted} />}
      onPress={() => navigation.navigate('MistakeDetail', { mistakeId: violation.id })}
    />
  );
}

function Deduction({ pointCount }: { pointCount: number }) {
  const { t } = useTranslation();

  return (
    <View style={styles.deduction}>
      <AppText variant="section" color="danger">
        −{pointCount}
      </AppText>
      <AppText variant="caption" color="danger">
        {t('common.pointsUnit')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: sizes.rowImage, borderRadius: radius.control },
  deduction: { alignItems: 'center' },
});
