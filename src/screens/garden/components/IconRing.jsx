import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import Emoji from '../../../components/Emoji';
import Icon from '../../../components/Icon';
import { useAppearance } from '../../../context/AppearanceProvider';

const SIZE = 56;
const STROKE_WIDTH = 6;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

/** The habit's icon, inside a progress ring if it counts, and ticked when done. */
const IconRing = ({ icon, kind, count, target, dayStatus }) => {
  const { colors } = useAppearance();
  const isResting = dayStatus === 'unscheduled';

  return (
    <View
      className={`h-14 w-14 items-center justify-center rounded-full bg-card ${isResting ? 'opacity-50' : ''}`}
    >
      {kind === 'count' && !isResting && (
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.water}
            strokeOpacity={0.22}
          />
          {count > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              testID="progress-ring"
              stroke={colors.water}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              strokeDashoffset={CIRCUMFERENCE * Math.max(0, 1 - count / target)}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
      )}
      <Emoji icon={icon} size={28} />
      {dayStatus === 'done' && (
        <View className="absolute -right-0.5 -top-2.5 h-7 w-7 items-center justify-center rounded-full border-2 border-card bg-accent">
          <Icon icon={faCheck} size={13} tone="onAccent" />
        </View>
      )}
    </View>
  );
};

export default IconRing;
