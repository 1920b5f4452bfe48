import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import { useConfirmation } from './useConfirmation';

/** Calls `onDelete` after a confirmation with `title` and `message`. */
const DeleteButton = ({ label, title, message, onDelete, ...buttonProps }) => {
  const { t } = useTranslation();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  const confirmDeletion = () =>
    requestConfirmation({
      title,
      message,
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: onDelete,
    });

  return (
    <>
      <Button
        variant="danger"
        icon={faTrashCan}
        label={label}
        onPress={confirmDeletion}
        {...buttonProps}
      />
      {confirmationDialog}
    </>
  );
};

export default DeleteButton;
