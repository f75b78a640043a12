import type { ReactNode } from 'react'

import { planRoutine } from '@/mobile/domain/generator/plan-routine'
import type { GeneratorSettings } from '@/mobile/domain/generator-settings'
import { useCandidateExercises } from '@/mobile/ui/data/use-exercises'
import { Notice } from '@/mobile/ui/ds/feedback/notice'
import { WARNING_MESSAGES } from '@/mobile/ui/generate/generator-messages'

export function PlanWarnings({ settings }: { settings: GeneratorSettings }): ReactNode {
  const exercises = useCandidateExercises()
  const plan = planRoutine({ settings, exercises })
  if (!plan.ok) return null
  return plan.warnings.map(warning => <Notice key={warning} tone="accent" message={WARNING_MESSAGES[warning]} />)
}
