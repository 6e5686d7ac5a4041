import { NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useMemo } from 'react';
import { useTranslate } from '../i18n/localizationContext';
import { ExplanationScreen } from '../screens/explanation/ExplanationScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PresetsModal } from '../screens/presets/PresetsModal';
import type { RouteParameters } from '../screens/routes';
import { LicenseScreen } from '../screens/settings/LicenseScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SimulationScreen } from '../screens/simulation/SimulationScreen';
import { useAppStores } from '../stores/AppStores';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';

const Stack = createNativeStackNavigator<RouteParameters>();

/** iOS 26 makes the back swipe full-screen, which would cancel drags on the canvas and on sliders. */
const SIMULATION_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

export const Navigator = observer(function Navigator(): ReactElement {
  const { services, device } = useAppStores();
  const { explanationOptions, presetsOptions, Frame } = services.sheetPresentation;
  const translate = useTranslate();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // On iOS, react-native-screens gives the status bar to the top screen, so the StatusBar component has no effect.
          statusBarStyle: theme.isDark ? 'light' : 'dark',
          title: translate('appName'),
          animation: device.isMotionReduced ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Simulation" component={SimulationScreen} options={SIMULATION_OPTIONS} />
        <Stack.Group
          screenOptions={{ contentStyle: { backgroundColor: theme.palette.surface } }}
          screenLayout={({ children }) => <Frame>{children}</Frame>}
        >
          <Stack.Screen name="Explanation" component={ExplanationScreen} options={explanationOptions} />
          <Stack.Screen name="Presets" component={PresetsModal} options={presetsOptions} />
        </Stack.Group>
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
});
