import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import type { RoutinePlan } from '@/mobile/domain/generator/plan-routine'
import { PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { Footer, layoutStyles } from '@/mobile/ui/ds/layout/screen'
import { Caption, Numeral } from '@/mobile/ui/ds/typography/text'
import { formatClock, formatCount } from '@/mobile/ui/text/format'

function describePlan(plan: RoutinePlan): { length: string; count: string } {
  if (!plan.ok) return { length: '–:––', count: 'No workout' }
  return {
    length: `${plan.isTotalExact ? '' : '≈ '}${formatClock(plan.totalSec)}`,
    count: formatCount(plan.warmupCount + plan.mainStepCount + plan.cooldownCount, 'exercise'),
  }
}

export function GenerateFooter({ plan, onGenerate }: { plan: RoutinePlan; onGenerate: () => void }): ReactNode {
  const { length, count } = describePlan(plan)
  return (
    <Footer>
      <View accessible role="group" aria-label={`Length ${length}, ${count}`} style={styles.figures}>
        <Numeral>{length}</Numeral>
        <Caption maxFontSizeMultiplier={1.5}>{count}</Caption>
      </View>
      <PrimaryButton label="Generate" disabled={!plan.ok} onPress={onGenerate} style={layoutStyles.fill} />
    </Footer>
  )
}

const styles = StyleSheet.create({
  figures: { minWidth: 104 },
})
