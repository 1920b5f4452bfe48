import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { deleteHabit, pauseHabit, resumeHabit } from '../../../commands/habits';
import Button from '../../../components/Button';
import DeleteButton from '../../../components/DeleteButton';
import { useConfirmation } from '../../../components/useConfirmation';
import {
  canActivateHabits,
  canResumeAfterPause,
  FREE_HABIT_LIMIT,
} from '../../../domain/limits';
import { usePlan } from '../../../hooks/usePlan';

/** Pause, resume and delete. Pausing and resuming also save the form. */
const StatusActions = ({ habit, editor }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = usePlan();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  const handlePause = draft => {
    const finishPause = () => editor.finishWith(pauseHabit, habit.id, draft);
    if (canResumeAfterPause(plan, habit)) {
      finishPause();
    } else {
      requestConfirmation({
        title: t('editor.pauseTitle'),
        message: t('editor.pauseMessage', { max: FREE_HABIT_LIMIT }),
        confirmLabel: t('editor.pauseAnyway'),
        onConfirm: finishPause,
      });
    }
  };

  const handleResume = draft => {
    if (canActivateHabits(plan, 1)) {
      editor.finishWith(resumeHabit, habit.id, draft);
    } else {
      navigation.navigate('Paywall');
    }
  };

  return (
    <View className="gap-3">
      {habit.status === 'paused' ? (
        <Button
          testID="habit-resume"
          variant="tinted"
          icon={faPlay}
          label={t('editor.resume')}
          onPress={() => editor.submitForm(handleResume)}
        />
      ) : (
        <Button
          testID="habit-pause"
          variant="tinted"
          icon={faPause}
          label={t('editor.pause')}
          onPress={() => editor.submitForm(handlePause)}
        />
      )}
      <DeleteButton
        label={t('editor.delete')}
        title={t('editor.deleteTitle', { title: habit.title })}
        message={t('editor.deleteMessage')}
        onDelete={() => editor.finishWith(deleteHabit, habit.id)}
      />
      {confirmationDialog}
    </View>
  );
};

export default StatusActions;
