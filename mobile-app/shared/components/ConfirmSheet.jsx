import { useTranslation } from 'react-i18next';

import ActionButton from './ActionButton.jsx';
import AppText from './AppText.jsx';
import Sheet from './Sheet.jsx';

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  tone = 'danger',
  isBusy,
  disabled,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} isBusy={isBusy} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <ActionButton
        label={confirmLabel}
        tone={tone}
        isBusy={isBusy}
        disabled={disabled}
        onPress={onConfirm}
      />
      <ActionButton
        label={cancelLabel ?? t('common.cancel')}
        variant="tinted"
        disabled={isBusy}
        onPress={onClose}
      />
    </Sheet>
  );
}
