import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMedal } from '@fortawesome/free-solid-svg-icons/faMedal';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { updateSettings } from '../../../commands/settings';
import Avatar from '../../../components/Avatar';
import ChildSwitcher from '../../../components/ChildSwitcher';
import IconButton from '../../../components/IconButton';
import { useCommand } from '../../../hooks/useCommand';

const GardenToolbar = ({ profiles, child, isBlooming }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const insets = useSafeAreaInsets();

  return (
    <View
      className={isBlooming ? 'bg-bloom' : 'bg-sky'}
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="flex-row items-center gap-2 py-2 pr-3">
        <View className="flex-1">
          {profiles.length > 1 && (
            <ChildSwitcher
              profiles={profiles}
              selectedId={child.id}
              onSelect={gardenChildId =>
                runCommand(updateSettings, { gardenChildId })
              }
            />
          )}
          {profiles.length === 1 && (
            <View className="pl-4">
              <Avatar
                color={child.avatarColor}
                animal={child.avatarAnimal}
                size={48}
              />
            </View>
          )}
        </View>
        {child && (
          <IconButton
            icon={faMedal}
            tone="flame"
            className="bg-card"
            label={t('badges.title')}
            onPress={() =>
              navigation.navigate('BadgeShelf', { childId: child.id })
            }
          />
        )}
        <IconButton
          testID="parent-lock"
          icon={faLock}
          tone="secondary"
          className="bg-card"
          label={t('garden.parentArea')}
          onPress={() => navigation.navigate('Unlock')}
        />
      </View>
    </View>
  );
};

export default GardenToolbar;
