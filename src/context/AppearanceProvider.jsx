import { vars } from 'nativewind';
import { createContext, useContext } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { THEME_COLORS, toVariableName } from '../constants/colors';

const createAppearance = scheme => ({
  isDark: scheme === 'dark',
  colors: THEME_COLORS[scheme],
  colorVariables: vars(
    Object.fromEntries(
      Object.entries(THEME_COLORS[scheme]).map(([token, color]) => [
        toVariableName(token),
        color,
      ]),
    ),
  ),
});

const LIGHT_APPEARANCE = createAppearance('light');
const DARK_APPEARANCE = createAppearance('dark');

const AppearanceContext = createContext(LIGHT_APPEARANCE);

export const useAppearance = () => useContext(AppearanceContext);

const AppearanceProvider = ({ preference = 'system', children }) => {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const appearance = scheme === 'dark' ? DARK_APPEARANCE : LIGHT_APPEARANCE;

  return (
    <AppearanceContext value={appearance}>
      <StatusBar
        barStyle={appearance.isDark ? 'light-content' : 'dark-content'}
      />
      <View className="flex-1 bg-page" style={appearance.colorVariables}>
        {children}
      </View>
    </AppearanceContext>
  );
};

export default AppearanceProvider;
