import { useTranslation } from 'react-i18next';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Swaps the buttons, so that a double tap cannot pass two confirmations. */
  isCancelFirst?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  confirmLabel,
  isCancelFirst,
  onConfirm,
  onCancel,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const cancelButton = <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />;

  return (
    <BottomSheet {...sheetProps} onDismiss={onCancel}>
      {isCancelFirst && cancelButton}
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      {!isCancelFirst && cancelButton}
    </BottomSheet>
  );
}
