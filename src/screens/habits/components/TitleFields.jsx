import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Emoji from '../../../components/Emoji';
import Field from '../../../components/Field';
import Icon from '../../../components/Icon';
import PictureGrid from '../../../components/PictureGrid';
import TextField from '../../../components/TextField';
import { HABIT_ICONS } from '../../../constants/habitIcons';

const TitleFields = () => {
  const { t } = useTranslation();
  const selectedIcon = useWatch({ name: 'icon' });
  const [isGridOpen, setIsGridOpen] = useState(false);
  const closeGrid = () => setIsGridOpen(false);

  const openGrid = () => {
    Keyboard.dismiss();
    setIsGridOpen(true);
  };

  return (
    <View className="flex-row gap-3">
      <Field label={t('editor.icon')}>
        <Pressable
          role="button"
          aria-label={`${t('editor.icon')}: ${t(`icons.${selectedIcon}`)}`}
          onPress={openGrid}
          className="h-14 w-14 items-center justify-center rounded-2xl bg-accent-tint active:opacity-70"
        >
          <Emoji icon={selectedIcon} size={30} />
          <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 border-card bg-accent">
            <Icon icon={faPen} size={10} tone="onAccent" />
          </View>
        </Pressable>
      </Field>
      <View className="flex-1">
        <TextField
          name="title"
          testID="habit-title-input"
          label={t('editor.title')}
          placeholder={t('editor.titlePlaceholder')}
        />
      </View>
      {isGridOpen && (
        <Dialog
          title={t('editor.chooseIcon')}
          onClose={closeGrid}
          footer={
            <Button
              variant="ghost"
              label={t('common.cancel')}
              onPress={closeGrid}
            />
          }
        >
          <PictureGrid
            name="icon"
            columnCount={5}
            onSelect={closeGrid}
            options={Object.keys(HABIT_ICONS).map(icon => ({
              value: icon,
              label: t(`icons.${icon}`),
              picture: <Emoji icon={icon} size={28} />,
            }))}
          />
        </Dialog>
      )}
    </View>
  );
};

export default TitleFields;
