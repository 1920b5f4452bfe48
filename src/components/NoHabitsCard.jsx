import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useManagedChild } from '../context/ManagedChildProvider';
import { useAddHabit } from '../hooks/useAddHabit';
import Button from './Button';
import Card from './Card';
import IllustratedMessage from './IllustratedMessage';
import Plant from './Plant';

/** The empty state of a parent tab. It leads to the first child or habit. */
const NoHabitsCard = () => {
  const { t } = useTranslation();
  const openAddHabit = useAddHabit();
  const missingItem = useManagedChild().child === null ? 'child' : 'habit';

  return (
    <Card>
      <IllustratedMessage
        picture={
          <View className="-mt-20">
            <Plant species="apple" stage="sprout" width={160} />
          </View>
        }
        title={t(`empty.${missingItem}.title`)}
        message={t(`empty.${missingItem}.message`)}
      >
        <Button
          label={t(`empty.${missingItem}.action`)}
          onPress={openAddHabit}
        />
      </IllustratedMessage>
    </Card>
  );
};

export default NoHabitsCard;
