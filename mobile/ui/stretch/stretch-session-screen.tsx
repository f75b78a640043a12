import Play from 'lucide-react-native/icons/play'
import { type ReactNode, useMemo } from 'react'

import { stretchCategoryDetails } from '@/mobile/catalog/stretch-sessions'
import { POSITION_CHANGE_SEC } from '@/mobile/domain/fixed-routine'
import { ExerciseRow } from '@/mobile/ui/components/exercise-row'
import { useStartExercises } from '@/mobile/ui/components/use-start-exercises'
import { PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { Deferred } from '@/mobile/ui/ds/layout/deferred'
import { ScreenHeader, TopBar } from '@/mobile/ui/ds/layout/headers'
import { Footer, layoutStyles, Screen, ScrollContent } from '@/mobile/ui/ds/layout/screen'
import { Section } from '@/mobile/ui/ds/layout/section'
import { Card, RowCard } from '@/mobile/ui/ds/surfaces/card'
import { StatRow } from '@/mobile/ui/ds/surfaces/stat-row'
import { Body, Caption, Numeral } from '@/mobile/ui/ds/typography/text'
import type { ScreenProps } from '@/mobile/ui/root/routes'
import { getStretchPlan } from '@/mobile/ui/stretch/stretch-plans'
import { formatClock } from '@/mobile/ui/text/format'
import { OfflineDownloadCard } from '@/mobile/ui/video/download-cards'

export function StretchSessionScreen({ navigation, route }: ScreenProps<'StretchSession'>): ReactNode {
  const { stretchSessionId } = route.params
  const plan = useMemo(() => getStretchPlan(stretchSessionId), [stretchSessionId])
  const startExercises = useStartExercises()
  const holdCount = plan.stretches.filter(stretch => stretch.stretchStyle === 'hold').length

  return (
    <Screen>
      <TopBar onBack={() => navigation.goBack()} />
      <ScrollContent>
        <ScreenHeader title={plan.name} subtitle={stretchCategoryDetails[plan.category].name} />
        <Card>
          <StatRow
            stats={[
              { label: 'Total', value: formatClock(plan.totalSec), tone: 'accent' },
              { label: 'Moves', value: String(plan.stretches.length - holdCount) },
              { label: 'Holds', value: String(holdCount) },
            ]}
          />
          <Body tone="secondary">{plan.description}</Body>
        </Card>
        <Deferred>
          <Section label="Stretches">
            <RowCard>
              {plan.stretches.map(stretch => (
                <ExerciseRow
                  key={stretch.id}
                  exercise={stretch}
                  onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: stretch.id })}
                >
                  <Numeral>{formatClock(stretch.defaultSec)}</Numeral>
                </ExerciseRow>
              ))}
            </RowCard>
            <Caption>You get {POSITION_CHANGE_SEC} seconds to change position between stretches.</Caption>
          </Section>
          <OfflineDownloadCard exercises={plan.stretches} />
        </Deferred>
      </ScrollContent>
      <Footer>
        <PrimaryButton
          label="Start"
          icon={Play}
          onPress={() => startExercises(plan.name, plan.stretches)}
          style={layoutStyles.fill}
        />
      </Footer>
    </Screen>
  )
}
