import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Reveal } from '../../components/Reveal';
import { SignImage } from '../../components/SignImage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getFineRule } from '../../content/fineRules';
import { useLanguage } from '../../hooks/queries/useLanguage';
import { formatFineAmount, formatLicenceSanction } from '../../i18n/formatters';
import { getLocalizedText } from '../../i18n/localizedContent';
import { colors, spacing } from '../../theme';
import { HudText } from './HudText';
import { useHud } from './sessionContext';
import { useCardLayout } from './useCardLayout';

const SIGN_SIZE = '82%';
const ICON_SIZE = 32;

export function ViolationBanner() {
  const { t } = useTranslation();
  const language = useLanguage();
  const violation = useHud('violation');
  const { cardStyles, variants } = useCardLayout();
  const title = violation && getLocalizedText(getFineRule(violation.fineRuleId), 'title', language);
  useAnnouncement(title);
  if (!violation) return null;
  const { eventKey, sign, speedKmh, limitKmh } = violation;
  const fineRule = getFineRule(violation.fineRuleId);
  const deductsPoints = fineRule.pointsDeducted > 0;

  function describeViolation(): string {
    const amount = formatFineAmount(fineRule, t);
    if (!deductsPoints) return `${amount}\n${formatLicenceSanction(fineRule, t)}`;
    if (limitKmh === null) return amount;
    return t(speedKmh > limitKmh ? 'drive.violation.aboveMaximum' : 'drive.violation.belowMinimum', {
      speedKmh,
      limitKmh,
    });
  }

  return (
    <Reveal
      key={eventKey}
      accessible
      role="alert"
      offsetY={-spacing.md}
      style={[cardStyles.card, styles.banner]}
    >
      <View style={[cardStyles.tile, styles.tile]}>
        {sign ? (
          <SignImage signId={sign.signId} variant={sign.variant} height={SIGN_SIZE} />
        ) : (
          <Icon name="warning" size={ICON_SIZE} color={colors.danger} />
        )}
      </View>
      <View style={cardStyles.text}>
        <HudText variant={variants.title} color={colors.textInverse}>
          {title}
        </HudText>
        <HudText variant={variants.detail} color={colors.textInverse}>
          {describeViolation()}
        </HudText>
      </View>
      {deductsPoints && (
        <View>
          <HudText variant={variants.number} color={colors.textInverse} isCentered>
            −{fineRule.pointsDeducted}
          </HudText>
          <HudText variant="caption" color={colors.textInverse} isCentered style={styles.unit}>
            {t('drive.violation.points')}
          </HudText>
        </View>
      )}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: colors.danger },
  tile: { backgroundColor: colors.page },
  unit: { marginTop: -spacing.xs },
});
