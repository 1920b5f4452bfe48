import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import IconButton from './IconButton';

/** `period` is 'week' or 'month'. `onStep` receives -1 or 1. */
const PeriodPicker = ({ period, label, hasPrevious, hasNext, onStep }) => {
  const { t } = useTranslation();
  useAnnouncement(label);

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon={faChevronLeft}
        label={t(`periods.${period}.previous`)}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <AppText variant="strong" className="flex-1 text-center">
        {label}
      </AppText>
      <IconButton
        icon={faChevronRight}
        label={t(`periods.${period}.next`)}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
};

export default PeriodPicker;
