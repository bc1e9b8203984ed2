import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({ confirmLabel, onConfirm, onCancel, ...sheetProps }: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet {...sheetProps} onDismiss={onCancel}>
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </BottomSheet>
  );
}
