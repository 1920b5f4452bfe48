import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useManagedChild } from '../context/ManagedChildProvider';
import { useParentLock } from '../context/ParentLockProvider';
import AppText from './AppText';
import Button from './Button';
import ChildSwitcher from './ChildSwitcher';
import ColumnList from './ColumnList';
import Page from './Page';

/** A parent tab. Other props go to its ColumnList. */
const TabScreen = ({ title, hasChildSwitcher = false, ...listProps }) => {
  const { t } = useTranslation();
  const { setIsUnlocked } = useParentLock();
  const { profiles, child, selectChild } = useManagedChild();
  const isFocused = useIsFocused();

  return (
    <Page>
      <View className="w-full max-w-content gap-2 self-center py-2">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 px-4">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <Button
            testID={isFocused ? 'dashboard-exit' : undefined}
            variant="tinted"
            isCompact
            icon={faSeedling}
            label={t('tabs.garden')}
            onPress={() => setIsUnlocked(false)}
          />
        </View>
        {hasChildSwitcher && profiles.length > 1 && (
          <ChildSwitcher
            profiles={profiles}
            selectedId={child.id}
            onSelect={selectChild}
          />
        )}
      </View>
      <ColumnList {...listProps} />
    </Page>
  );
};

export default TabScreen;
