import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AVATAR_FILLS } from '../constants/colors';
import { AVATAR_ANIMALS, AVATAR_COLORS } from '../domain/avatars';
import Avatar from './Avatar';
import Card from './Card';
import Field from './Field';
import PictureGrid from './PictureGrid';
import TextField from './TextField';

const ChildFields = () => {
  const { t } = useTranslation();
  const avatarColor = useWatch({ name: 'avatarColor' });

  const animalOptions = AVATAR_ANIMALS.map(animal => ({
    value: animal,
    label: t(`animals.${animal}`),
    picture: <Avatar color={avatarColor} animal={animal} size={52} />,
  }));
  const colorOptions = AVATAR_COLORS.map(color => ({
    value: color,
    label: t(`colors.${color}`),
    picture: (
      <View
        className="h-9 w-9 rounded-full"
        style={{ backgroundColor: AVATAR_FILLS[color] }}
      />
    ),
  }));

  return (
    <Card>
      <TextField
        name="name"
        testID="child-name-input"
        label={t('children.name')}
        placeholder={t('children.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      <Field label={t('children.animal')}>
        <PictureGrid
          name="avatarAnimal"
          columnCount={4}
          options={animalOptions}
        />
      </Field>
      <Field label={t('children.color')}>
        <PictureGrid
          name="avatarColor"
          columnCount={4}
          options={colorOptions}
        />
      </Field>
    </Card>
  );
};

export default ChildFields;
