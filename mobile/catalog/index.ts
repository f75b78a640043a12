import { benchExercises } from '@/mobile/catalog/equipment/bench'
import { dumbbellExercises } from '@/mobile/catalog/equipment/dumbbells'
import { pullUpBarExercises } from '@/mobile/catalog/equipment/pull-up-bar'
import { resistanceBandExercises } from '@/mobile/catalog/equipment/resistance-band'
import { armAndShoulderExercises } from '@/mobile/catalog/exercises/arms-and-shoulders'
import { backExercises } from '@/mobile/catalog/exercises/back'
import { beginnerPushes } from '@/mobile/catalog/exercises/beginner-pushes'
import { coreExercises } from '@/mobile/catalog/exercises/core'
import { hipExercises } from '@/mobile/catalog/exercises/hips'
import { jumps } from '@/mobile/catalog/exercises/jumps'
import { lowImpactCardioExercises } from '@/mobile/catalog/exercises/low-impact-cardio'
import { lunges } from '@/mobile/catalog/exercises/lunges'
import { planks } from '@/mobile/catalog/exercises/planks'
import { pushUps } from '@/mobile/catalog/exercises/push-ups'
import { runningDrills } from '@/mobile/catalog/exercises/running-drills'
import { squats } from '@/mobile/catalog/exercises/squats'
import { floorHoldStretches } from '@/mobile/catalog/stretches/floor-holds'
import { floorMoveStretches } from '@/mobile/catalog/stretches/floor-moves'
import { standingHoldStretches } from '@/mobile/catalog/stretches/standing-holds'
import { standingMoveStretches } from '@/mobile/catalog/stretches/standing-moves'
import type { Exercise } from '@/mobile/domain/exercise'

/** Saved routines and exported files reference these ids, so an id never changes. */
export const builtInExercises: Exercise[] = [
  ...beginnerPushes,
  ...pushUps,
  ...armAndShoulderExercises,
  ...backExercises,
  ...planks,
  ...coreExercises,
  ...hipExercises,
  ...squats,
  ...lunges,
  ...lowImpactCardioExercises,
  ...runningDrills,
  ...jumps,
  ...dumbbellExercises,
  ...pullUpBarExercises,
  ...resistanceBandExercises,
  ...benchExercises,
  ...standingMoveStretches,
  ...floorMoveStretches,
  ...standingHoldStretches,
  ...floorHoldStretches,
]
