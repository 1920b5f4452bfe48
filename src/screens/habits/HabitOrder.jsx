import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { swapHabitOrder } from '../../commands/habits';
import AppText from '../../components/AppText';
import Emoji from '../../components/Emoji';
import IconButton from '../../components/IconButton';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import RoutineHeading from '../../components/RoutineHeading';
import Screen from '../../components/Screen';
import { useManagedChild } from '../../context/ManagedChildProvider';
import { groupByRoutine, hasRoutines } from '../../domain/habits';
import { useCommand } from '../../hooks/useCommand';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getChildHabits } from '../../queries/children';

const HabitOrder = () => {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const habits = useLiveQuery(getChildHabits, useManagedChild().child.id);

  const renderRow = (habit, index, groupHabits) => {
    const getSwapProps = neighbor => ({
      disabled: neighbor === undefined,
      onPress: () => runCommand(swapHabitOrder, habit.id, neighbor.id),
    });
    return (
      <ListRow
        key={habit.id}
        picture={<Emoji icon={habit.icon} size={24} />}
        label={habit.title}
      >
        <View className="flex-row gap-1">
          <IconButton
            icon={faArrowUp}
            label={t('order.moveUp', { title: habit.title })}
            {...getSwapProps(groupHabits[index - 1])}
          />
          <IconButton
            icon={faArrowDown}
            label={t('order.moveDown', { title: habit.title })}
            {...getSwapProps(groupHabits[index + 1])}
          />
        </View>
      </ListRow>
    );
  };

  return (
    <Screen title={t('order.title')}>
      <AppText tone="secondary">{t('order.message')}</AppText>
      {groupByRoutine(habits).map(group => (
        <View key={group.routine} className="gap-2">
          {hasRoutines(habits) && <RoutineHeading routine={group.routine} />}
          <ListGroup>{group.habits.map(renderRow)}</ListGroup>
        </View>
      ))}
    </Screen>
  );
};

export default HabitOrder;
