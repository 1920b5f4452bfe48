import { useTranslation } from 'react-i18next';
import { createScheduleException } from '../../commands/scheduleExceptions';
import Card from '../../components/Card';
import { createChildOption } from '../../components/childOption';
import ChoiceField from '../../components/ChoiceField';
import EditorScreen from '../../components/EditorScreen';
import { useCurrentDate } from '../../context/ClockProvider';
import { useManagedChild } from '../../context/ManagedChildProvider';
import {
  createSickDay,
  EXCEPTION_REASONS,
  REPEAT_WEEKS,
} from '../../domain/scheduleExceptions';
import { validateScheduleException } from '../../domain/validation';
import { useEditor } from '../../hooks/useEditor';
import DateRangeField from './components/DateRangeField';

const ExceptionEditor = () => {
  const { t } = useTranslation();
  const { today } = useCurrentDate();
  const { profiles, child } = useManagedChild();
  const editor = useEditor(createSickDay(child.id, today), draft =>
    validateScheduleException(draft, today),
  );

  return (
    <EditorScreen
      title={t('daysOff.add')}
      editor={editor}
      onSave={draft => editor.finishWith(createScheduleException, draft)}
    >
      <Card>
        {profiles.length > 1 && (
          <ChoiceField
            name="childId"
            label={t('common.forWhom')}
            options={[
              ...profiles.map(createChildOption),
              { value: null, label: t('daysOff.everyone') },
            ]}
          />
        )}
        <ChoiceField
          name="reason"
          label={t('daysOff.reason')}
          options={EXCEPTION_REASONS.map(value => ({
            value,
            label: t(`daysOff.reasons.${value}`),
          }))}
        />
      </Card>
      <Card>
        <DateRangeField />
        <ChoiceField
          name="repeatWeeks"
          label={t('daysOff.repeat')}
          options={REPEAT_WEEKS.map(value => ({
            value,
            label: t(`daysOff.repeats.${value}`),
          }))}
        />
      </Card>
    </EditorScreen>
  );
};

export default ExceptionEditor;
