import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import templates from '../../constants/templates.json';
import { usePlan } from '../../hooks/usePlan';
import SourceOption from './components/SourceOption';

const AddHabit = ({ navigation }) => {
  const { t } = useTranslation();
  const { isPro } = usePlan();

  return (
    <Screen title={t('addHabit.title')}>
      <SourceOption
        testID="add-habit-template"
        icons={['toothbrush', 'water', 'books', 'toys']}
        title={t('addHabit.template')}
        detail={t('addHabit.templateDetail', { total: templates.length })}
        onPress={() =>
          navigation.navigate(isPro ? 'TemplateLibrary' : 'Paywall')
        }
      >
        {!isPro && (
          <>
            <Icon icon={faLock} size={14} tone="warning" />
            <Tag label={t('plan.name')} tone="warning" />
          </>
        )}
      </SourceOption>
      <SourceOption
        testID="add-habit-custom"
        icons={['pencil']}
        title={t('addHabit.custom')}
        detail={t('addHabit.customDetail')}
        onPress={() => navigation.navigate('HabitEditor')}
      />
    </Screen>
  );
};

export default AddHabit;
