import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Signpost from '../../../../assets/scene/signpost.svg';
import WateringCan from '../../../../assets/scene/wateringCan.svg';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Plant from '../../../components/Plant';

const EmptyGarden = ({ hasChild }) => {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 px-6 pb-4">
      <View aria-hidden className="-mt-10 flex-row items-end">
        <WateringCan width={80} height={64} />
        <View className="-mx-10">
          <Plant species="apple" stage="seed" width={184} />
        </View>
        <Signpost width={80} height={100} />
      </View>
      <Card className="w-full max-w-sm gap-2 p-5">
        <AppText variant="heading" className="text-center">
          {t(hasChild ? 'garden.empty' : 'garden.noChild')}
        </AppText>
        <AppText variant="caption" tone="secondary" className="text-center">
          {t('garden.emptyHint')}
        </AppText>
      </Card>
    </View>
  );
};

export default EmptyGarden;
