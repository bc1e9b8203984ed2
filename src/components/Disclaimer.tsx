import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';

export function Disclaimer() {
  const { t } = useTranslation();

  return (
    <AppText variant="footnote" color="textSecondary" style={styles.text}>
      {t('common.disclaimer')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: spacing.xl },
});
