import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import ListGroup from '../../components/ListGroup';
import NoHabitsCard from '../../components/NoHabitsCard';
import TabScreen from '../../components/TabScreen';
import { MAX_CHILDREN } from '../../domain/limits';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getChildrenWithHabitCounts } from '../../queries/children';

const ChildList = ({ navigation }) => {
  const { t } = useTranslation();
  const profiles = useLiveQuery(getChildrenWithHabitCounts);

  if (profiles.length === 0) {
    return <TabScreen title={t('children.title')} header={<NoHabitsCard />} />;
  }
  return (
    <TabScreen title={t('children.title')}>
      <ListGroup>
        {profiles.map(({ habitCount, ...child }) => (
          <ButtonRow
            key={child.id}
            picture={
              <Avatar
                color={child.avatarColor}
                animal={child.avatarAnimal}
                size={52}
              />
            }
            label={child.name}
            detail={t('children.habitCount', { count: habitCount })}
            onPress={() => navigation.navigate('ChildEditor', { child })}
          />
        ))}
      </ListGroup>
      {profiles.length < MAX_CHILDREN ? (
        <Button
          variant="tinted"
          icon={faPlus}
          label={t('children.add')}
          onPress={() => navigation.navigate('ChildEditor')}
        />
      ) : (
        <AppText tone="secondary" className="text-center">
          {t('errors.tooManyChildren', { max: MAX_CHILDREN })}
        </AppText>
      )}
    </TabScreen>
  );
};

export default ChildList;
