import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Plant from '../../../components/Plant';
import templates from '../../../constants/templates.json';
import { SPECIES } from '../../../domain/growth';

const BENEFITS = ['habits', 'templates', 'insights'];

const Benefits = () => {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 p-4">
      <View
        aria-hidden
        className="flex-row justify-evenly rounded-2xl bg-accent-tint px-2 py-2"
      >
        {SPECIES.map(species => (
          <View key={species} className="-mx-3">
            <Plant species={species} stage="tree" width={68} />
          </View>
        ))}
      </View>
      {BENEFITS.map(benefit => (
        <View key={benefit} className="flex-row items-center gap-3">
          <Icon icon={faCircleCheck} tone="accent" />
          <AppText variant="medium" className="flex-1">
            {t(`paywall.benefits.${benefit}`, { total: templates.length })}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

export default Benefits;
