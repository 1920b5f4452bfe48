import { faChartSimple } from '@fortawesome/free-solid-svg-icons/faChartSimple';
import { faChildren } from '@fortawesome/free-solid-svg-icons/faChildren';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import TouchGuard from '../../components/TouchGuard';
import { TAB_ROLE } from '../../constants/accessibility';
import { sharedStyles } from '../../constants/styles';
import { useAppearance } from '../../context/AppearanceProvider';
import { useServices } from '../../context/ServicesContext';
import { useAddHabit } from '../../hooks/useAddHabit';

const TABS = [
  { routeName: 'Dashboard', icon: faListCheck, labelKey: 'tabs.habits' },
  { routeName: 'Insights', icon: faChartSimple, labelKey: 'tabs.insights' },
  { routeName: 'ChildList', icon: faChildren, labelKey: 'tabs.children' },
  { routeName: 'Settings', icon: faGear, labelKey: 'tabs.settings' },
];
const MIN_BOTTOM_MARGIN = 12;

const FloatingTabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const { colors } = useAppearance();
  const openAddHabit = useAddHabit();
  const isFocused = useIsFocused();
  const transparentPage = `${colors.pageEnd}00`;

  const renderTab = ({ routeName, icon, labelKey }) => {
    const isSelected = state.routes[state.index].name === routeName;
    const tone = isSelected ? 'accent' : 'secondary';
    return (
      <Pressable
        key={routeName}
        role={TAB_ROLE}
        aria-label={t(labelKey)}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={t(labelKey)}
        onPress={() => navigation.navigate(routeName)}
        className="h-16 flex-1 items-center justify-center gap-0.5 active:opacity-60"
      >
        <View
          className={`h-7 w-11 items-center justify-center rounded-full ${isSelected ? 'bg-accent-tint' : 'bg-card'}`}
        >
          <Icon icon={icon} tone={tone} />
        </View>
        <AppText
          variant="small"
          tone={tone}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {t(labelKey)}
        </AppText>
      </Pressable>
    );
  };

  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center px-3"
      style={[
        sharedStyles.touchableChildren,
        { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) },
      ]}
    >
      <View className="absolute inset-0" style={sharedStyles.untouchable}>
        <Gradient
          colors={[transparentPage, colors.pageEnd, colors.pageEnd]}
          style={sharedStyles.fill}
        />
      </View>
      <View
        role="tablist"
        className="mt-4 w-full max-w-md flex-row rounded-full border border-divider bg-card px-1"
        style={sharedStyles.floatingShadow}
      >
        {TABS.slice(0, 2).map(renderTab)}
        <View className="w-14" />
        {TABS.slice(2).map(renderTab)}
      </View>
      <Pressable
        testID="add-habit"
        role="button"
        aria-label={t('addHabit.title')}
        onPress={openAddHabit}
        className="absolute top-0 h-[60px] w-[60px] items-center justify-center rounded-full border-4 border-card bg-accent active:opacity-80"
        style={sharedStyles.floatingShadow}
      >
        <Icon icon={faPlus} size={22} tone="onAccent" />
      </Pressable>
      {isFocused && <TouchGuard />}
    </View>
  );
};

export default FloatingTabBar;
