import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { SignImage } from '../../components/SignImage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getFineRule } from '../../content/fineRules';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { formatFineAmount, formatLicenceSanction } from '../../i18n/formatters';
import { getLocalizedText } from '../../i18n/localizedContent';
import { colors, spacing } from '../../theme';
import { HudCard } from './HudCard';
import { HudText } from './HudText';
import { useHud } from './sessionContext';
import { useCardLayout } from './useCardLayout';

const SIGN_SIZE = '82%';

export function ViolationBanner() {
  const { t } = useTranslation();
  const language = useLanguage();
  const violation = useHud('violation');
  const layout = useCardLayout();
  const title = violation && getLocalizedText(getFineRule(violation.fineRuleId), 'title', language);
  useAnnouncement(title);
  if (!violation) return null;
  const { eventKey, sign, speedKmh, limitKmh } = violation;
  const fineRule = getFineRule(violation.fineRuleId);
  const { variants, iconSize } = layout;
  const deductsPoints = fineRule.pointsDeducted > 0;

  function describeViolation(): string {
    if (!deductsPoints || limitKmh === null) return formatFineAmount(fineRule, t);
    return t(speedKmh > limitKmh ? 'drive.violation.aboveMaximum' : 'drive.violation.belowMinimum', {
      speedKmh,
      limitKmh,
    });
  }

  return (
    <HudCard
      key={eventKey}
      role="alert"
      layout={layout}
      fill={colors.danger}
      tileFill={colors.page}
      icon={
        sign ? (
          <SignImage signId={sign.signId} variant={sign.variant} height={SIGN_SIZE} />
        ) : (
          <Icon name="warning" size={iconSize} color={colors.danger} />
        )
      }
      accessory={deductsPoints && <Deduction pointCount={fineRule.pointsDeducted} />}
    >
      <HudText variant={variants.title} color={colors.textInverse}>
        {title}
      </HudText>
      <View style={styles.details}>
        <HudText variant={variants.detail} color={colors.textInverse}>
          {describeViolation()}
        </HudText>
        {!deductsPoints && (
          <HudText variant="footnoteStrong" color={colors.textInverse}>
            {formatLicenceSanction(fineRule, t)}
          </HudText>
        )}
      </View>
    </HudCard>
  );
}

function Deduction({ pointCount }: { pointCount: number }) {
  const { t } = useTranslation();
  const { variants } = useCardLayout();

  return (
    <View>
      <HudText variant={variants.number} color={colors.textInverse} isCentered>
        −{pointCount}
      </HudText>
      <HudText variant="caption" color={colors.textInverse} isCentered style={styles.unit}>
        {t('common.pointsUnit')}
      </HudText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  unit: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
