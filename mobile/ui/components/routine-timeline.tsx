import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { getStepDurationSec, type Phase, type Step, sumStepDurations } from '@/mobile/domain/routine'
import { theme } from '@/mobile/theme/theme'

const WIDTH = 1000
const HEIGHT = 100
const MAX_GAP = 8

const PHASE_BARS: Record<Phase, { color: string; height: number }> = {
  warmup: { color: theme.colors.textSecondary, height: 65 },
  main: { color: theme.colors.accent, height: 100 },
  cooldown: { color: theme.colors.textSecondary, height: 65 },
  rest: { color: theme.colors.rest, height: 32 },
}

/** One path for each phase, so that 1,000 steps cost four native views. */
function createPhasePaths(steps: readonly Step[]): Map<Phase, string> {
  const unitsPerSec = WIDTH / sumStepDurations(steps)
  const paths = new Map<Phase, string>()
  let x = 0
  for (const step of steps) {
    const width = getStepDurationSec(step) * unitsPerSec
    const barWidth = width - Math.min(MAX_GAP, width / 4)
    const bar = `M${x.toFixed(1)} ${HEIGHT}v${-PHASE_BARS[step.phase].height}h${barWidth.toFixed(1)}V${HEIGHT}z`
    paths.set(step.phase, (paths.get(step.phase) ?? '') + bar)
    x += width
  }
  return paths
}

/** The steps as bars whose widths are their durations. Decorative: the figures beside it give the same facts. */
export function RoutineTimeline({ steps, height }: { steps: readonly Step[]; height: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        {[...createPhasePaths(steps)].map(([phase, path]) => (
          <Path key={phase} d={path} fill={PHASE_BARS[phase].color} />
        ))}
      </Svg>
    </View>
  )
}
