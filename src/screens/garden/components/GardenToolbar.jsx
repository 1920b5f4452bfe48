import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faAward } from '@fortawesome/free-solid-svg-icons/faAward';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { updateSettings } from '../../../commands/settings';
import Avatar from '../../../components/Avatar';
import ChildSwitcher from '../../../components/ChildSwitcher';
import IconButton from '../../../components/IconButton';
import { useCommand } from '../../../hooks/useCommand';

// Approximate widths in points.
const BUTTONS_WIDTH = 150;
const CHIP_WIDTH = 76;
const LETTER_WIDTH = 9;

const GardenToolbar = ({ profiles, child, isBlooming }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runCommand = useCommand();
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();

  // Names are left out before they would push a sibling's picture off screen.
  const letterCount = profiles.map(({ name }) => name).join('').length;
  const widthWithNames =
    BUTTONS_WIDTH +
    profiles.length * CHIP_WIDTH +
    letterCount * LETTER_WIDTH * fontScale;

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
              hasNames={widthWithNames <= width}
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
            icon={faAward}
            tone="flame"
            size={26}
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
