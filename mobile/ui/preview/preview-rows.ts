import type { Exercise, ExerciseMap } from '@/mobile/domain/exercise'
import { findStepExercise, getPlayableSteps, getStepDurationSec, isWorkStep, type Step } from '@/mobile/domain/routine'

export type StepRowData = {
  type: 'step'
  step: Step
  /** Both are null for a removed exercise, which has no number because it is not played. */
  exercise: Exercise | null
  stepNumber: number | null
  restAfterSec: number | null
  isFirstInSection: boolean
  isLastInSection: boolean
}

export type PreviewRow = { type: 'heading'; label: string } | StepRowData

function getSectionLabel(step: Step, roundCount: number): string {
  if (step.phase === 'warmup') return 'Warm-up'
  if (step.phase === 'cooldown') return 'Cool-down'
  return roundCount > 1 ? `Round ${step.round} of ${roundCount}` : 'Main set'
}

/** Flattens `steps` for a virtualized list: a heading for each phase or round, then its work steps. */
export function createPreviewRows(steps: readonly Step[], exercises: ExerciseMap): PreviewRow[] {
  const playableSteps = new Set(getPlayableSteps(steps, exercises))
  const workSteps = steps.filter(isWorkStep)
  const roundCount = Math.max(...workSteps.map(step => (step.phase === 'main' ? step.round : 1)))
  const labels = workSteps.map(step => getSectionLabel(step, roundCount))

  const rows: PreviewRow[] = []
  let playableCount = 0
  for (const [index, step] of workSteps.entries()) {
    const label = getSectionLabel(step, roundCount)
    const exercise = findStepExercise(step, exercises)
    const nextStep = steps[step.order + 1]
    const hasRestAfter = nextStep !== undefined && !isWorkStep(nextStep) && playableSteps.has(nextStep)
    const isFirstInSection = label !== labels[index - 1]

    if (exercise) playableCount += 1
    if (isFirstInSection) rows.push({ type: 'heading', label })
    rows.push({
      type: 'step',
      step,
      exercise,
      stepNumber: exercise ? playableCount : null,
      restAfterSec: hasRestAfter ? getStepDurationSec(nextStep) : null,
      isFirstInSection,
      isLastInSection: label !== labels[index + 1],
    })
  }
  return rows
}
