import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { DiaryScreen } from '../diary/DiaryScreen';
import { ExercisesScreen } from '../exercises/ExercisesScreen';
import { InsightsScreen } from '../insights/InsightsScreen';
import { RecordScreen } from '../record/RecordScreen';
import type { TabRoutes } from '../routes';
import { SettingsScreen } from '../settings/SettingsScreen';

const Tab = createBottomTabNavigator<TabRoutes>();

const icons = {
  Diary: 'book',
  Record: 'videocam',
  Exercises: 'leaf',
  Insights: 'analytics',
  Settings: 'settings',
} as const;

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Diary" component={DiaryScreen} />
      <Tab.Screen name="Record" component={RecordScreen} />
      <Tab.Screen name="Exercises" component={ExercisesScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

/** A screen hides it with the option `tabBarStyle: { display: 'none' }`. */
function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const theme = useTheme();
  const current = state.routes[state.index];
  const style = StyleSheet.flatten(
    current && descriptors[current.key]?.options.tabBarStyle,
  ) as ViewStyle;

  return (
    <View
      role="navigation"
      style={[
        {
          paddingBottom: insets.bottom,
          borderTopWidth: 1,
          borderColor: theme.line,
          backgroundColor: theme.surface,
        },
        style,
      ]}
    >
      <Row role="tablist" gap={0}>
        {state.routes.map((route) => {
          const selected = route === current;
          const icon = icons[route.name as keyof TabRoutes];
          const tone = selected ? 'accent' : 'muted';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(route.name);
          };
          return (
            <Tap
              key={route.key}
              role="tab"
              label={route.name}
              aria-selected={selected}
              onPress={open}
              style={{ flex: 1, alignItems: 'center', paddingVertical: 8 }}
            >
              <Icon name={selected ? icon : `${icon}-outline`} size={26} tone={tone} />
              <Text
                variant={selected ? 'label' : 'small'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={{ fontSize: 12 }}
              >
                {route.name}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </View>
  );
}
