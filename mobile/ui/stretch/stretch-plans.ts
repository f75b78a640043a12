import { builtInExercises } from '@/mobile/catalog'
import { type StretchSession, stretchSessions } from '@/mobile/catalog/stretch-sessions'
import { createExerciseMap, type Exercise, type StretchCategory } from '@/mobile/domain/exercise'
import { createFixedSteps } from '@/mobile/domain/fixed-routine'
import { sumStepDurations } from '@/mobile/domain/routine'
import { roundToMinutes } from '@/mobile/ui/text/format'

/** A stretch session with its stretches resolved. Its length includes the position changes. */
export type StretchPlan = StretchSession & { stretches: Exercise[]; totalSec: number; minutes: number }

const builtInExerciseMap = createExerciseMap(builtInExercises)

export function getBuiltInStretch(id: string): Exercise {
  const stretch = builtInExerciseMap.get(id)
  if (!stretch) throw new Error(`No built-in exercise has id "${id}".`)
  return stretch
}

function createStretchPlan(session: StretchSession): StretchPlan {
  const stretches = session.exerciseIds.map(getBuiltInStretch)
  const totalSec = sumStepDurations(createFixedSteps(stretches))
  return { ...session, stretches, totalSec, minutes: roundToMinutes(totalSec) }
}

export function getStretchPlan(stretchSessionId: string): StretchPlan {
  const session = stretchSessions.find(({ id }) => id === stretchSessionId)
  if (!session) throw new Error(`No stretch session has id "${stretchSessionId}".`)
  return createStretchPlan(session)
}

export function listStretchPlans(category: StretchCategory): StretchPlan[] {
  return stretchSessions.filter(session => session.category === category).map(createStretchPlan)
}
