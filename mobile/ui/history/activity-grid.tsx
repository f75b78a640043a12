import { format } from 'date-fns/format'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg'

import { ACTIVITY_WEEK_COUNT, type ActivityDay, type ActivityWeek } from '@/mobile/domain/history/activity'
import { theme } from '@/mobile/theme/theme'

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S']
const CELL_SIZE = 16
const CELL_PITCH = 19
const LABEL_SIZE = 18
const WIDTH = LABEL_SIZE + ACTIVITY_WEEK_COUNT * CELL_PITCH
const HEIGHT = LABEL_SIZE + WEEKDAY_INITIALS.length * CELL_PITCH
const LABEL_STYLE = { fill: theme.colors.textSecondary, fontFamily: theme.fonts.regular, fontSize: 11 }

/** A longer day is a stronger gold. */
function getCellFill({ sessionCount, activeSec }: ActivityDay): { fill: string; fillOpacity: number } {
  if (sessionCount === 0) return { fill: theme.colors.border, fillOpacity: 1 }
  if (activeSec < 10 * 60) return { fill: theme.colors.accent, fillOpacity: 0.45 }
  return { fill: theme.colors.accent, fillOpacity: activeSec < 20 * 60 ? 0.7 : 1 }
}

/** The first Monday of a month carries its name. In the last column the name would not fit. */
function hasMonthLabel(week: ActivityWeek, weekIndex: number): boolean {
  return week.startDate.getDate() <= WEEKDAY_INITIALS.length && weekIndex < ACTIVITY_WEEK_COUNT - 1
}

/** One column a week and one row a weekday. Decorative: the caption below it gives the totals. */
export function ActivityGrid({ weeks, today }: { weeks: readonly ActivityWeek[]; today: Date }): ReactNode {
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {WEEKDAY_INITIALS.map((initial, dayIndex) => (
          <SvgText
            key={dayIndex}
            x={6}
            y={LABEL_SIZE + dayIndex * CELL_PITCH + 12}
            textAnchor="middle"
            {...LABEL_STYLE}
          >
            {initial}
          </SvgText>
        ))}
        {weeks.map((week, weekIndex) => (
          <G key={weekIndex} transform={`translate(${LABEL_SIZE + weekIndex * CELL_PITCH} ${LABEL_SIZE})`}>
            {hasMonthLabel(week, weekIndex) && (
              <SvgText y={-7} {...LABEL_STYLE}>
                {format(week.startDate, 'MMM')}
              </SvgText>
            )}
            {week.days
              .filter(day => day.date <= today)
              .map((day, dayIndex) => (
                <Rect
                  key={dayIndex}
                  y={dayIndex * CELL_PITCH}
                  width={CELL_SIZE}
                  height={CELL_SIZE}
                  rx={3}
                  stroke={day.date.getTime() === today.getTime() ? theme.colors.text : 'none'}
                  strokeWidth={1.5}
                  {...getCellFill(day)}
                />
              ))}
          </G>
        ))}
      </Svg>
    </View>
  )
}
