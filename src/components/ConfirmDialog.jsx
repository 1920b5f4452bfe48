import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

/** Calls `onClose` on either answer, so that a later snackbar is not covered. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const isConfirmed = useRef(false);

  const handleConfirm = () => {
    if (!isConfirmed.current) {
      isConfirmed.current = true;
      onClose();
      onConfirm();
    }
  };

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            testID="dialog-confirm"
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={handleConfirm}
          />
          <Button
            variant="ghost"
            label={cancelLabel ?? t('common.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      <AppText tone="secondary" className="text-center">
        {message}
      </AppText>
      {children}
    </Dialog>
  );
};

export default ConfirmDialog;
