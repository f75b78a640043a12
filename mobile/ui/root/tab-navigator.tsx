import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'

import { ExercisesScreen } from '@/mobile/ui/exercises/exercises-screen'
import { GenerateScreen } from '@/mobile/ui/generate/generate-screen'
import { MyExercisesScreen } from '@/mobile/ui/my-exercises/my-exercises-screen'
import { PreloadBoundary } from '@/mobile/ui/root/preload-boundary'
import type { TabRoutes } from '@/mobile/ui/root/routes'
import { TabBar } from '@/mobile/ui/root/tab-bar'
import { SavedScreen } from '@/mobile/ui/saved/saved-screen'
import { StretchScreen } from '@/mobile/ui/stretch/stretch-screen'

const Tab = createBottomTabNavigator<TabRoutes>()

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <PreloadBoundary>{children}</PreloadBoundary>}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Generate" component={GenerateScreen} />
      <Tab.Screen name="Exercises" getComponent={() => ExercisesScreen} />
      <Tab.Screen name="Stretch" getComponent={() => StretchScreen} />
      <Tab.Screen name="Saved" getComponent={() => SavedScreen} />
      <Tab.Screen name="MyExercises" getComponent={() => MyExercisesScreen} />
    </Tab.Navigator>
  )
}
