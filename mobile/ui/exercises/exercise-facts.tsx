import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { Exercise } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { BodyStrong, Label } from '@/mobile/ui/ds/typography/text'
import { DifficultyMeter } from '@/mobile/ui/exercises/difficulty-meter'
import { formatClock } from '@/mobile/ui/text/format'
import { DIFFICULTY_LABELS, EQUIPMENT_LABELS, FOCUS_AREA_LABELS } from '@/mobile/ui/text/labels'

export function ExerciseFacts({ exercise }: { exercise: Exercise }): ReactNode {
  const { focusAreas, difficulty, equipment, defaultSec, isPerSide } = exercise
  return (
    <RowCard>
      <Fact label="Focus" value={focusAreas.map(area => FOCUS_AREA_LABELS[area]).join(', ')} />
      <Fact label="Level" value={DIFFICULTY_LABELS[difficulty]}>
        <DifficultyMeter difficulty={difficulty} />
      </Fact>
      <Fact
        label="Equipment"
        value={equipment.length === 0 ? 'None' : equipment.map(item => EQUIPMENT_LABELS[item]).join(', ')}
      />
      <Fact
        label="Time"
        value={isPerSide ? `${formatClock(defaultSec)}, half on each side` : formatClock(defaultSec)}
      />
    </RowCard>
  )
}

function Fact({ label, value, children }: PropsWithChildren<{ label: string; value: string }>): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <Label>{label}</Label>
      <View style={styles.value}>
        {children}
        <BodyStrong style={styles.valueText}>{value}</BodyStrong>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
  },
  value: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: theme.spacing.sm },
  valueText: { flexShrink: 1 },
})
