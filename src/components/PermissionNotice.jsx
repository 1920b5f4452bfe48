import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Notice from './Notice';

const PermissionNotice = ({ onOpenSettings }) => {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" icon={faBellSlash} text={t('reminders.denied')}>
      <Button
        variant="ghost"
        isCompact
        label={t('reminders.openSettings')}
        onPress={onOpenSettings}
      />
    </Notice>
  );
};

export default PermissionNotice;
