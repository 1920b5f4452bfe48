import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from './AppText';
import RoutinePicture from './RoutinePicture';

const RoutineHeading = ({ routine }) => {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <RoutinePicture routine={routine} size={36} />
      <AppText role="heading" variant="strong" className="shrink">
        {t(`routines.${routine}`)}
      </AppText>
    </View>
  );
};

export default RoutineHeading;
