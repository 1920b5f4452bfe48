import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createHabit, updateHabit } from '../../commands/habits';
import Card from '../../components/Card';
import { createChildOption } from '../../components/childOption';
import ChoiceField from '../../components/ChoiceField';
import EditorScreen from '../../components/EditorScreen';
import { useManagedChild } from '../../context/ManagedChildProvider';
import { canActivateHabits } from '../../domain/limits';
import { validateHabit, validateNewHabit } from '../../domain/validation';
import { useEditor } from '../../hooks/useEditor';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { usePlan } from '../../hooks/usePlan';
import { getChildHabits } from '../../queries/children';
import FutureRevisionNotice from './components/FutureRevisionNotice';
import GoalFields from './components/GoalFields';
import ReminderFields from './components/ReminderFields';
import ScheduleFields from './components/ScheduleFields';
import SpeciesField from './components/SpeciesField';
import StatusActions from './components/StatusActions';
import TitleFields from './components/TitleFields';
import { createDraftFromHabit, createNewDraft } from './habitDraft';

// React Navigation applies each params object only once.
const createDashboardAction = () =>
  StackActions.popTo('ParentTabs', {
    screen: 'Dashboard',
  });

/** Edits the habit `params.habitId`, or creates one, from `params.template` if given. */
const HabitEditor = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { habitId, template } = route.params ?? {};
  const { profiles, child, selectChild } = useManagedChild();
  const plan = usePlan();
  const existingHabits = useLiveQuery(getChildHabits, child.id);
  // Kept from mount, so the screen does not change as it closes after a deletion.
  const [habit] = useState(existingHabits.find(({ id }) => id === habitId));

  const editor = useEditor(
    habit
      ? createDraftFromHabit(habit)
      : createNewDraft(t, { template, childId: child.id, existingHabits }),
    habit ? validateHabit : validateNewHabit,
  );

  const saveHabit = async draft => {
    if (habit) {
      await editor.finishWith(updateHabit, habit.id, draft);
    } else if (!canActivateHabits(plan, draft.childIds.length)) {
      navigation.navigate('Paywall');
    } else if (await editor.finishWith(createHabit, draft)) {
      selectChild(
        draft.childIds.includes(child.id) ? child.id : draft.childIds[0],
      );
    }
  };

  return (
    <EditorScreen
      title={t(habit ? 'editor.editTitle' : 'editor.newTitle')}
      editor={editor}
      createExitAction={createDashboardAction}
      saveTestID="habit-save"
      onSave={saveHabit}
    >
      {habit && <FutureRevisionNotice habitId={habit.id} />}
      <Card>
        <TitleFields />
        {!habit && profiles.length > 1 && (
          <ChoiceField
            name="childIds"
            label={t('common.forWhom')}
            isMultiple
            options={profiles.map(createChildOption)}
          />
        )}
        <SpeciesField />
      </Card>
      <GoalFields />
      <ScheduleFields />
      <ReminderFields />
      {habit && <StatusActions habit={habit} editor={editor} />}
    </EditorScreen>
  );
};

export default HabitEditor;
