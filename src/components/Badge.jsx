import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BADGE_IMAGES } from '../constants/images';
import Icon from './Icon';

const HEIGHT_RATIO = 140 / 120;

const Badge = ({ day, width, isEarned = true }) => {
  const { t } = useTranslation();
  const Medal = BADGE_IMAGES[day];

  return (
    <View
      accessible
      role="img"
      aria-label={t(isEarned ? 'badges.earned' : 'badges.notEarned', { day })}
    >
      <View className={isEarned ? '' : 'opacity-20'}>
        <Medal width={width} height={width * HEIGHT_RATIO} />
      </View>
      {!isEarned && (
        <View className="absolute bottom-1 h-7 w-7 items-center justify-center self-center rounded-full bg-muted">
          <Icon icon={faLock} size={12} tone="secondary" />
        </View>
      )}
    </View>
  );
};

export default Badge;
