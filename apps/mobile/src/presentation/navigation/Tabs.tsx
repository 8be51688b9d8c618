import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CrashGuard } from '../components/CrashGuard';
import { Icon } from '../components/Icon';
import { typeSize } from '../constants/theme';
import { useLayout, usePalette, useSay } from '../hooks/appearance';
import { FeaturesContext, useOffered } from './registry';
import type { ScreenName, StackParams } from './types';

const Tab = createBottomTabNavigator();
const Stack = createNativeStackNavigator<StackParams>();

/** Every tab's stack can show any screen, so going back never changes the tab. */
function TabStack({ first }: { first: ScreenName }): ReactElement {
  const screens = use(FeaturesContext).flatMap(feature => Object.entries(feature.screens ?? {})) as [
    ScreenName,
    ComponentType<object>,
  ][];
  return (
    <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
      {screens.map(([name, Screen]) => (
        <Stack.Screen key={name} name={name}>
          {({ route }) => (
            <CrashGuard>
              <Screen {...(route.params as object)} />
            </CrashGuard>
          )}
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}

export function Tabs(): ReactElement {
  const { isDark, tones, page, card, text, quiet, line } = usePalette();
  const { isDesk } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const say = useSay();
  const base = isDark ? DarkTheme : DefaultTheme;
  const colors = { ...base.colors, primary: tones.brand.ink, background: page, card, text, border: line };
  return (
    <NavigationContainer theme={{ ...base, colors }} documentTitle={{ enabled: false }}>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarPosition: isDesk ? 'left' : 'bottom',
          tabBarLabelPosition: isDesk ? 'beside-icon' : 'below-icon',
          tabBarInactiveTintColor: quiet,
          ...(isDesk && {
            tabBarActiveTintColor: tones.brand.ink,
            tabBarActiveBackgroundColor: tones.brand.tint,
          }),
          tabBarStyle: isDesk ? { minWidth: 220 } : { height: 58 + bottom },
          tabBarLabelStyle: {
            ...(Platform.OS === 'web' && { fontFamily: 'System' }),
            fontSize: isDesk ? typeSize.body : typeSize.tiny,
            lineHeight: isDesk ? 20 : 16,
          },
        }}
      >
        {useOffered(({ tabs }) => tabs).map(({ screen, label, icon }) => (
          <Tab.Screen
            key={screen}
            name={`${screen}Tab`}
            options={{
              title: say(label),
              tabBarAccessibilityLabel: say(label),
              tabBarIcon: ({ color }) => <Icon name={icon} color={color as string} size={24} />,
            }}
          >
            {() => <TabStack first={screen} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
