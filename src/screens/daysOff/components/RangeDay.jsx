import { Pressable, View } from 'react-native';
import AppText from '../../../components/AppText';
import { useLocale } from '../../../context/LocaleProvider';

/** A `dayComponent` for react-native-calendars. */
const RangeDay = ({ date, marking, onPress }) => {
  const { formatDate } = useLocale();
  const { isSelected, isStart, isEnd, isToday, isDisabled } = marking;
  const corners = `${isStart ? 'rounded-l-3xl' : ''} ${isEnd ? 'rounded-r-3xl' : ''}`;

  return (
    <Pressable
      role="checkbox"
      aria-label={formatDate(date.dateString, 'long')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      className={`h-12 self-stretch py-0.5 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <View
        className={`flex-1 items-center justify-center ${corners} ${isSelected ? 'bg-accent' : 'bg-card'}`}
      >
        <AppText
          variant={isToday ? 'strong' : 'medium'}
          tone={isSelected ? 'onAccent' : 'primary'}
          maxFontSizeMultiplier={1.5}
          className={isToday ? 'underline' : ''}
        >
          {date.day}
        </AppText>
      </View>
    </Pressable>
  );
};

export default RangeDay;
