import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useResetProgress } from '../../hooks/mutations/useResetProgress';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { spacing } from '../../theme';

export function ResetProgressButton() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const resetProgress = useResetProgress();
  // One sheet shows both steps, because iOS drops a modal that opens while another closes.
  const [step, setStep] = useState<'first' | 'final'>('first');
  const [isConfirming, setIsConfirming] = useState(false);

  function openSheet() {
    setStep('first');
    setIsConfirming(true);
  }

  function confirmReset() {
    setIsConfirming(false);
    resetProgress.mutate(undefined, { onSuccess: () => navigation.navigate('Tabs', { screen: 'Play' }) });
  }

  return (
    <>
      <Button variant="destructive" label={t('progress.reset')} onPress={openSheet} style={styles.button} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t(`progress.resetStep.${step}.title`)}
        message={t(`progress.resetStep.${step}.message`)}
        confirmLabel={t(`progress.resetStep.${step}.confirm`)}
        isCancelFirst={step === 'final'}
        onConfirm={step === 'first' ? () => setStep('final') : confirmReset}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.lg },
});
