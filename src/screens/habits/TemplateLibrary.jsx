import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ButtonRow from '../../components/ButtonRow';
import Chip from '../../components/Chip';
import EmojiSquare from '../../components/EmojiSquare';
import ListGroup from '../../components/ListGroup';
import Screen from '../../components/Screen';
import templates from '../../constants/templates.json';
import { useLocale } from '../../context/LocaleProvider';

const CATEGORIES = [...new Set(templates.map(template => template.category))];

const TemplateLibrary = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatWeekday } = useLocale();
  const [filter, setFilter] = useState('all');

  const describeTemplate = ({
    defaultSchedule: { mode, days },
    kind,
    target,
    unit,
  }) => {
    const schedule =
      mode === 'custom'
        ? days.map(day => formatWeekday(day, 'weekdayShort')).join(', ')
        : t(`schedules.${mode}`);
    return kind === 'count'
      ? `${schedule} · ${t(`amounts.${unit}`, { count: target })}`
      : schedule;
  };

  return (
    <Screen title={t('templates.title')}>
      <View className="flex-row flex-wrap gap-2">
        {['all', ...CATEGORIES].map(category => (
          <Chip
            key={category}
            label={t(`templates.categories.${category}`)}
            isSelected={category === filter}
            onPress={() => setFilter(category)}
          />
        ))}
      </View>
      {(filter === 'all' ? CATEGORIES : [filter]).map(category => (
        <ListGroup key={category} title={t(`templates.categories.${category}`)}>
          {templates
            .filter(template => template.category === category)
            .map(template => (
              <ButtonRow
                key={template.id}
                picture={<EmojiSquare icon={template.icon} />}
                label={t(template.title)}
                detail={describeTemplate(template)}
                onPress={() => navigation.navigate('HabitEditor', { template })}
              />
            ))}
        </ListGroup>
      ))}
    </Screen>
  );
};

export default TemplateLibrary;
