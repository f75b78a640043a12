import { format } from 'date-fns/format'
import { groupBy } from 'es-toolkit'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path, Text as SvgText } from 'react-native-svg'

import { ACTIVITY_WEEK_COUNT, type ActivityDay, type ActivityWeek } from '@/mobile/domain/history/activity'
import { theme } from '@/mobile/theme/theme'

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S']
const CELL_SIZE = 16
const CELL_RADIUS = 3
const CELL_PITCH = 19
const LABEL_SIZE = 18
const WIDTH = getCellOffset(ACTIVITY_WEEK_COUNT)
const HEIGHT = getCellOffset(WEEKDAY_INITIALS.length)
const LABEL_STYLE = { fill: theme.colors.textSecondary, fontFamily: theme.fonts.regular, fontSize: 11 }

/** Indexed by `getActivityLevel`. A longer day is a stronger gold. */
const LEVEL_FILLS = [
  { fill: theme.colors.border },
  { fill: theme.colors.accent, fillOpacity: 0.45 },
  { fill: theme.colors.accent, fillOpacity: 0.7 },
  { fill: theme.colors.accent },
]

type Cell = { day: ActivityDay; path: string }

function getActivityLevel({ sessionCount, activeSec }: ActivityDay): number {
  if (sessionCount === 0) return 0
  if (activeSec < 10 * 60) return 1
  return activeSec < 20 * 60 ? 2 : 3
}

function getCellOffset(index: number): number {
  return LABEL_SIZE + index * CELL_PITCH
}

/** A rounded square, clockwise from the start of its top edge. */
function createCellPath(x: number, y: number): string {
  const edge = CELL_SIZE - 2 * CELL_RADIUS
  const drawCorner = (signX: number, signY: number): string =>
    `a${CELL_RADIUS} ${CELL_RADIUS} 0 0 1 ${signX * CELL_RADIUS} ${signY * CELL_RADIUS}`
  return [
    `M${x + CELL_RADIUS} ${y}`,
    `h${edge}${drawCorner(1, 1)}`,
    `v${edge}${drawCorner(-1, 1)}`,
    `h${-edge}${drawCorner(-1, -1)}`,
    `v${-edge}${drawCorner(1, -1)}z`,
  ].join('')
}

/** Oldest first, so the last cell is today's. */
function listCells(weeks: readonly ActivityWeek[], today: Date): Cell[] {
  return weeks
    .flatMap((week, weekIndex) =>
      week.days.map((day, dayIndex) => ({
        day,
        path: createCellPath(getCellOffset(weekIndex), getCellOffset(dayIndex)),
      })),
    )
    .filter(({ day }) => day.date <= today)
}

/** The first Monday of a month carries its name. In the last column the name would not fit. */
function hasMonthLabel(week: ActivityWeek, weekIndex: number): boolean {
  return week.startDate.getDate() <= WEEKDAY_INITIALS.length && weekIndex < ACTIVITY_WEEK_COUNT - 1
}

/**
 * One column a week and one row a weekday. Decorative: the caption below it gives the totals.
 * The cells of a level share one path, so that 112 days cost four native views.
 */
export function ActivityGrid({ weeks, today }: { weeks: readonly ActivityWeek[]; today: Date }): ReactNode {
  const cells = listCells(weeks, today)
  const cellsByLevel = groupBy(cells, ({ day }) => getActivityLevel(day))
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {WEEKDAY_INITIALS.map((initial, dayIndex) => (
          <SvgText key={dayIndex} x={6} y={getCellOffset(dayIndex) + 12} textAnchor="middle" {...LABEL_STYLE}>
            {initial}
          </SvgText>
        ))}
        {weeks.map(
          (week, weekIndex) =>
            hasMonthLabel(week, weekIndex) && (
              <SvgText key={weekIndex} x={getCellOffset(weekIndex)} y={LABEL_SIZE - 7} {...LABEL_STYLE}>
                {format(week.startDate, 'MMM')}
              </SvgText>
            ),
        )}
        {LEVEL_FILLS.map((fillProps, level) => {
          const levelCells = cellsByLevel[level]
          return levelCells && <Path key={level} d={levelCells.map(cell => cell.path).join('')} {...fillProps} />
        })}
        <Path d={cells.at(-1)?.path} fill="none" stroke={theme.colors.text} strokeWidth={1.5} />
      </Svg>
    </View>
  )
}
