import { faSeedling } from '@fortawesome/free-solid-svg-icons/faSeedling';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import CeremonyPlant from './CeremonyPlant';
import ConfettiBurst from './ConfettiBurst';

const Graduation = ({ title, icon, species, day, onDismiss }) => {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const plantWidth = Math.min(frame.width * 0.66, frame.height * 0.34);
  const heading = t('graduation.title', { title });
  useAnnouncement(heading);

  return (
    <>
      <Screen
        header={null}
        gradientTokens={['bloom', 'bloomEnd']}
        footer={
          <Button
            testID="celebration-dismiss"
            icon={faSeedling}
            label={t('graduation.dismiss')}
            onPress={onDismiss}
          />
        }
      >
        <View className="grow items-center justify-center gap-2 pt-8">
          <CeremonyPlant
            species={species}
            icon={icon}
            day={day}
            width={plantWidth}
            rayTone="gold"
          />
          <AppText
            role="heading"
            variant="title"
            className="max-w-full pt-8 text-center"
          >
            {heading}
          </AppText>
          <AppText className="text-center">
            {t('graduation.message', { day })}
          </AppText>
        </View>
      </Screen>
      <ConfettiBurst
        radius={frame.width * 0.48}
        particleCount={56}
        durationMs={3200}
      />
    </>
  );
};

export default Graduation;
