import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../components/AppText';
import Horizon from '../../../components/Horizon';
import SkyDecoration from '../../../components/SkyDecoration';
import { useAppearance } from '../../../context/AppearanceProvider';
import { useCurrentDate } from '../../../context/ClockProvider';
import { useLocale } from '../../../context/LocaleProvider';
import { useServices } from '../../../context/ServicesContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFeedback } from '../../../hooks/useFeedback';
import DayProgress from './DayProgress';

const GardenSky = ({ name, dayStatuses, isBlooming }) => {
  const { t } = useTranslation();
  const { Gradient } = useServices();
  const { colors } = useAppearance();
  const { today } = useCurrentDate();
  const { formatDate } = useLocale();
  const insets = useSafeAreaInsets();
  const playFeedback = useFeedback();
  useAnnouncement(isBlooming && t('garden.bloom'));

  const wasBlooming = useRef(isBlooming);
  useEffect(() => {
    if (isBlooming && !wasBlooming.current) {
      playFeedback('bloom');
    }
    wasBlooming.current = isBlooming;
  }, [isBlooming, playFeedback]);

  const skyColors = isBlooming
    ? [colors.bloom, colors.bloomEnd]
    : [colors.sky, colors.skyEnd];
  const title = name ? t('garden.title', { name }) : t('tabs.garden');

  return (
    <View className="-mb-20">
      {/* Continues the sky above the list when it is pulled down. */}
      <View
        className="absolute inset-x-0 -top-[800px] h-[800px]"
        style={{ backgroundColor: skyColors[0] }}
      />
      <Gradient colors={skyColors} style={StyleSheet.absoluteFill} />
      <SkyDecoration />
      <View
        className="min-h-24 items-start gap-1 pl-5 pr-28 pt-1"
        style={{ marginLeft: insets.left }}
      >
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption">{formatDate(today, 'long')}</AppText>
        <DayProgress dayStatuses={dayStatuses} isBlooming={isBlooming} />
      </View>
      <Horizon />
    </View>
  );
};

export default GardenSky;
