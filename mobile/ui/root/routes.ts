import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack'

import type { StretchCategory } from '@/mobile/domain/exercise'
import type { ActiveWorkout } from '@/mobile/domain/playback/playback-state'
import type { Routine } from '@/mobile/domain/routine'
import type { Session } from '@/mobile/domain/session'

export type TabRoutes = {
  Generate: undefined
  Exercises: undefined
  Stretch: undefined
  Saved: undefined
  MyExercises: undefined
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Preview: { routine: Routine }
  Player: { activeWorkout: ActiveWorkout }
  Summary: { session: Session }
  ExerciseDetail: { exerciseId: string }
  /** A null `exerciseId` adds an exercise. */
  ExerciseForm: { exerciseId: string | null }
  StretchCategory: { category: StretchCategory }
  StretchSession: { stretchSessionId: string }
  SessionDetail: { sessionId: string }
  Settings: undefined
  ExcludedExercises: undefined
  Privacy: undefined
}

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>()
}
