import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DialogCard from '../../../components/DialogCard';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import CeremonyPlant from './CeremonyPlant';
import ConfettiBurst from './ConfettiBurst';

const STYLES_BY_DAY = {
  7: { background: 'bg-accent-tint', rayTone: 'accent', particleCount: 24 },
  14: { background: 'bg-water-tint', rayTone: 'water', particleCount: 40 },
};

const MilestoneOverlay = ({ title, icon, species, day, onDismiss }) => {
  const { t } = useTranslation();
  const { background, rayTone, particleCount } = STYLES_BY_DAY[day];
  const heading = t('milestones.title', { day });
  const message = t(`milestones.messages.${day}`, { title });
  useAnnouncement(`${heading} ${message}`);

  return (
    <>
      <DialogCard
        footer={
          <Button
            testID="celebration-dismiss"
            icon={faCheck}
            label={t('milestones.dismiss')}
            onPress={onDismiss}
          />
        }
      >
        <View
          className={`items-center overflow-hidden rounded-2xl pb-4 ${background}`}
        >
          <CeremonyPlant
            species={species}
            icon={icon}
            day={day}
            width={184}
            rayTone={rayTone}
          />
        </View>
        <AppText role="heading" variant="title" className="text-center">
          {heading}
        </AppText>
        <AppText tone="secondary" className="text-center">
          {message}
        </AppText>
      </DialogCard>
      <ConfettiBurst
        radius={150}
        particleCount={particleCount}
        durationMs={2200}
      />
    </>
  );
};

export default MilestoneOverlay;
