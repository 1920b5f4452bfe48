import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ChoiceField from '../../../components/ChoiceField';
import Field from '../../../components/Field';
import Stepper from '../../../components/Stepper';
import { HABIT_KINDS, UNITS } from '../../../domain/habits';
import { MAX_TARGET } from '../../../domain/validation';

const GoalFields = () => {
  const { t } = useTranslation();
  const kind = useWatch({ name: 'kind' });
  const { field: target } = useController({ name: 'target' });

  return (
    <Card>
      <ChoiceField
        name="kind"
        label={t('editor.kind')}
        options={HABIT_KINDS.map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
      />
      {kind === 'count' && (
        <>
          <Field label={t('editor.target')}>
            <Stepper
              value={target.value}
              min={1}
              max={MAX_TARGET}
              onChange={target.onChange}
            />
          </Field>
          <ChoiceField
            name="unit"
            label={t('editor.unit')}
            options={UNITS.map(value => ({
              value,
              label: t(`units.${value}`),
            }))}
          />
        </>
      )}
    </Card>
  );
};

export default GoalFields;
