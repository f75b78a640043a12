import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import {
  getPlayableSteps,
  getStepDurationSec,
  isStretchRoutine,
  isWorkStep,
  type Routine,
  sumStepDurations,
} from '@/mobile/domain/routine'
import { theme } from '@/mobile/theme/theme'
import { RoutineTimeline } from '@/mobile/ui/components/routine-timeline'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { Notice } from '@/mobile/ui/ds/feedback/notice'
import { Deferred } from '@/mobile/ui/ds/layout/deferred'
import { ScreenHeader } from '@/mobile/ui/ds/layout/headers'
import { Card } from '@/mobile/ui/ds/surfaces/card'
import { StatRow } from '@/mobile/ui/ds/surfaces/stat-row'
import { NO_PLAYABLE_STEP_MESSAGE } from '@/mobile/ui/player/use-start-workout'
import { PlanWarnings } from '@/mobile/ui/preview/plan-warnings'
import { formatClock } from '@/mobile/ui/text/format'
import { DIFFICULTY_LABELS, getRoutineTitle, TIMER_STYLE_LABELS } from '@/mobile/ui/text/labels'

export function PreviewHeader({ routine }: { routine: Routine }): ReactNode {
  const { settings } = routine
  const exerciseMap = useExerciseMap()
  const steps = getPlayableSteps(routine.steps, exerciseMap)
  const isStretch = isStretchRoutine(steps, exerciseMap)
  const restStep = steps.find(step => !isWorkStep(step))

  return (
    <View style={styles.header}>
      <ScreenHeader
        title={getRoutineTitle(routine)}
        subtitle={
          isStretch
            ? 'Stretch'
            : `${DIFFICULTY_LABELS[settings.difficulty]} · ${TIMER_STYLE_LABELS[settings.timerStyle]}`
        }
      />
      {steps.length === 0 ? (
        <Notice tone="danger" message={NO_PLAYABLE_STEP_MESSAGE} />
      ) : (
        <Card>
          <StatRow
            stats={[
              { label: 'Total', value: formatClock(sumStepDurations(steps)), tone: 'accent' },
              { label: 'Exercises', value: String(steps.filter(isWorkStep).length) },
              { label: 'Rest', value: restStep ? formatClock(getStepDurationSec(restStep)) : 'None' },
            ]}
          />
          <RoutineTimeline steps={steps} height={26} />
        </Card>
      )}
      {!routine.saved && !isStretch && (
        <Deferred>
          <PlanWarnings settings={settings} />
        </Deferred>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: theme.spacing.lg },
})
