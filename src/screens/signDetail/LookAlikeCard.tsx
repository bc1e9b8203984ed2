import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chevron } from '../../components/Chevron';
import { Divider } from '../../components/Divider';
import { PressableScale } from '../../components/PressableScale';
import { SignImage } from '../../components/SignImage';
import type { LookAlike } from '../../content/lookAlikes';
import type { Sign } from '../../content/types';
import { colors, radius, spacing } from '../../theme';

const IMAGE_HEIGHT = 76;

interface LookAlikeCardProps {
  sign: Sign;
  lookAlike: LookAlike;
  onPress: () => void;
}

export function LookAlikeCard({
  sign,
  lookAlike: { sign: otherSign, differenceVi },
  onPress,
}: LookAlikeCardProps) {
  const { t } = useTranslation();

  return (
    <PressableScale
      aria-label={[otherSign.code, otherSign.shortNameVi, differenceVi].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.comparison}>
        <ComparedSign sign={sign} caption={t('handbook.thisSign')} />
        <ComparedSign sign={otherSign} caption={otherSign.shortNameVi} />
      </View>
      <Divider />
      <View style={styles.differenceRow}>
        <AppText variant="secondary" style={styles.difference}>
          {differenceVi}
        </AppText>
        <Chevron />
      </View>
    </PressableScale>
  );
}

function ComparedSign({ sign, caption }: { sign: Sign; caption: string }) {
  return (
    <View style={styles.sign}>
      <SignImage signId={sign.id} width="100%" height={IMAGE_HEIGHT} />
      <AppText variant="labelStrong" isCentered style={styles.code}>
        {sign.code}
      </AppText>
      <AppText variant="footnote" color="textSecondary" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.panel },
  comparison: { flexDirection: 'row', gap: spacing.lg },
  sign: { flex: 1 },
  code: { marginTop: spacing.sm },
  differenceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  difference: { flex: 1 },
});
