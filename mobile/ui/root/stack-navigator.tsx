import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { PropsWithChildren, ReactNode } from 'react'

import { theme } from '@/mobile/theme/theme'
import { ExerciseDetailScreen } from '@/mobile/ui/exercises/exercise-detail-screen'
import { SessionDetailScreen } from '@/mobile/ui/history/session-detail-screen'
import { ExerciseFormScreen } from '@/mobile/ui/my-exercises/exercise-form-screen'
import { PlayerScreen } from '@/mobile/ui/player/player-screen'
import { PreviewScreen } from '@/mobile/ui/preview/preview-screen'
import type { StackRoutes } from '@/mobile/ui/root/routes'
import { TabNavigator } from '@/mobile/ui/root/tab-navigator'
import { ExcludedExercisesScreen } from '@/mobile/ui/settings/excluded-exercises-screen'
import { PrivacyScreen } from '@/mobile/ui/settings/privacy-screen'
import { SettingsScreen } from '@/mobile/ui/settings/settings-screen'
import { StretchCategoryScreen } from '@/mobile/ui/stretch/stretch-category-screen'
import { StretchSessionScreen } from '@/mobile/ui/stretch/stretch-session-screen'
import { SummaryScreen } from '@/mobile/ui/summary/summary-screen'

const Stack = createNativeStackNavigator<StackRoutes>()

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: theme.colors.background, primary: theme.colors.accent },
}

/** `children` are rendered beside the screens and can navigate. */
export function StackNavigator({ children }: PropsWithChildren): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Preview" getComponent={() => PreviewScreen} />
        <Stack.Screen
          name="Player"
          getComponent={() => PlayerScreen}
          options={{ gestureEnabled: false, animation: 'fade' }}
        />
        <Stack.Screen
          name="Summary"
          getComponent={() => SummaryScreen}
          options={{ gestureEnabled: false, animation: 'fade' }}
        />
        <Stack.Screen name="ExerciseDetail" getComponent={() => ExerciseDetailScreen} />
        <Stack.Screen name="ExerciseForm" getComponent={() => ExerciseFormScreen} />
        <Stack.Screen name="StretchCategory" getComponent={() => StretchCategoryScreen} />
        <Stack.Screen name="StretchSession" getComponent={() => StretchSessionScreen} />
        <Stack.Screen name="SessionDetail" getComponent={() => SessionDetailScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="ExcludedExercises" getComponent={() => ExcludedExercisesScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  )
}
