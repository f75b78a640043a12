import { useQuery } from '@tanstack/react-query'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import type { ReactNode } from 'react'
import { v4 as createId } from 'uuid'

import { createRoutineFromSession } from '@/mobile/domain/history/session-routine'
import { findStepExercise, getStepDurationSec, isWorkStep } from '@/mobile/domain/routine'
import type { Session } from '@/mobile/domain/session'
import { useTRPC } from '@/mobile/ui/data/api'
import { QueryGate } from '@/mobile/ui/data/query-gate'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { EmptyState } from '@/mobile/ui/ds/feedback/states'
import { TopBar } from '@/mobile/ui/ds/layout/headers'
import { Footer, layoutStyles, Screen } from '@/mobile/ui/ds/layout/screen'
import { VirtualList } from '@/mobile/ui/ds/layout/virtual-list'
import { Divider } from '@/mobile/ui/ds/surfaces/card'
import { DeleteSessionButton } from '@/mobile/ui/history/delete-session-button'
import { SessionOverview } from '@/mobile/ui/history/session-overview'
import { SessionStepRow } from '@/mobile/ui/history/session-step-row'
import { useStartWorkout } from '@/mobile/ui/player/use-start-workout'
import type { ScreenProps } from '@/mobile/ui/root/routes'

export function SessionDetailScreen({ route, navigation }: ScreenProps<'SessionDetail'>): ReactNode {
  const query = useQuery(useTRPC().history.get.queryOptions(route.params))
  return (
    <Screen>
      <TopBar onBack={navigation.goBack}>{query.data && <DeleteSessionButton sessionId={query.data.id} />}</TopBar>
      <QueryGate query={query}>
        {session =>
          session ? (
            <SessionDetail session={session} />
          ) : (
            <EmptyState icon={CalendarX} title="Workout deleted" message="It is no longer in your history." />
          )
        }
      </QueryGate>
    </Screen>
  )
}

function SessionDetail({ session }: { session: Session }): ReactNode {
  const exercises = useExerciseMap()
  const startWorkout = useStartWorkout()
  return (
    <>
      <VirtualList
        data={session.steps.filter(isWorkStep)}
        keyExtractor={step => String(step.order)}
        renderItem={({ item: step }) => (
          <SessionStepRow exercise={findStepExercise(step, exercises)} durationSec={getStepDurationSec(step)} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={<SessionOverview session={session} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.listContent}
      />
      <Footer>
        <PrimaryButton
          label="Do it again"
          icon={RotateCw}
          onPress={() => startWorkout(createRoutineFromSession(session, createId(), new Date()))}
          style={layoutStyles.fill}
        />
      </Footer>
    </>
  )
}
