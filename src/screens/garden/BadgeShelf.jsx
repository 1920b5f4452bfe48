import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ColumnList from '../../components/ColumnList';
import IllustratedMessage from '../../components/IllustratedMessage';
import Page from '../../components/Page';
import ScreenHeader from '../../components/ScreenHeader';
import { MILESTONE_DAYS } from '../../domain/growth';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { getBadges } from '../../queries/garden';
import ShelfRow from './components/ShelfRow';

const [FIRST_MILESTONE_DAY] = MILESTONE_DAYS;

const BadgeShelf = ({ route }) => {
  const { t } = useTranslation();
  const habits = useLiveQuery(getBadges, route.params.childId);
  const hasBadges = habits.some(habit => habit.reachedDays.length > 0);

  return (
    <Page gradientTokens={['sky', 'skyEnd']}>
      <ScreenHeader title={t('badges.title')} />
      <ColumnList
        header={
          !hasBadges && (
            <Card>
              <IllustratedMessage
                picture={
                  habits.length === 0 && (
                    <Badge
                      day={FIRST_MILESTONE_DAY}
                      width={96}
                      isEarned={false}
                    />
                  )
                }
                title={t('badges.emptyTitle')}
                message={t('badges.emptyMessage', { day: FIRST_MILESTONE_DAY })}
              />
            </Card>
          )
        }
        items={habits}
        renderItem={habit => <ShelfRow {...habit} />}
      />
    </Page>
  );
};

export default BadgeShelf;
