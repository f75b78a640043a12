import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Play from 'lucide-react-native/icons/play'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { stretchCategoryDetails } from '@/mobile/catalog/stretch-sessions'
import { theme } from '@/mobile/theme/theme'
import { ExercisePoster } from '@/mobile/ui/components/exercise-poster'
import { useStartExercises } from '@/mobile/ui/components/use-start-exercises'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { Deferred } from '@/mobile/ui/ds/layout/deferred'
import { ScreenHeader, TopBar } from '@/mobile/ui/ds/layout/headers'
import { layoutStyles, Screen, ScrollContent } from '@/mobile/ui/ds/layout/screen'
import { Card } from '@/mobile/ui/ds/surfaces/card'
import { ButtonText, Caption, ControlText, Heading } from '@/mobile/ui/ds/typography/text'
import { type ScreenProps, useStackNavigation } from '@/mobile/ui/root/routes'
import { listStretchPlans, type StretchPlan } from '@/mobile/ui/stretch/stretch-plans'
import { formatCount } from '@/mobile/ui/text/format'

const POSTER_COUNT = 4
const POSTER_TO_SCREEN_RATIO = 0.19

export function StretchCategoryScreen({ navigation, route }: ScreenProps<'StretchCategory'>): ReactNode {
  const { category } = route.params
  const plans = listStretchPlans(category)
  return (
    <Screen>
      <TopBar onBack={() => navigation.goBack()} />
      <ScrollContent>
        <ScreenHeader title={stretchCategoryDetails[category].name} subtitle={formatCount(plans.length, 'session')} />
        <Deferred>
          {plans.map(plan => (
            <SessionCard key={plan.id} plan={plan} />
          ))}
        </Deferred>
      </ScrollContent>
    </Screen>
  )
}

function SessionCard({ plan }: { plan: StretchPlan }): ReactNode {
  const navigation = useStackNavigation()
  const startExercises = useStartExercises()
  const posterSize = Math.round(useWindowDimensions().width * POSTER_TO_SCREEN_RATIO)
  const summary = `${plan.minutes} min · ${formatCount(plan.stretches.length, 'stretch', 'stretches')}`
  return (
    <Card style={styles.card}>
      <Touchable
        label={plan.name}
        accessibilityHint={`${plan.description} ${summary}`}
        onPress={() => navigation.navigate('StretchSession', { stretchSessionId: plan.id })}
      >
        <View style={styles.row}>
          <Heading role="none" style={layoutStyles.fill}>
            {plan.name}
          </Heading>
          <ChevronRight size={20} color={theme.colors.textSecondary} />
        </View>
        <Caption>{plan.description}</Caption>
        <View style={styles.posters}>
          {plan.stretches.slice(0, POSTER_COUNT).map(stretch => (
            <ExercisePoster key={stretch.id} exercise={stretch} size={posterSize} />
          ))}
        </View>
      </Touchable>
      <View style={styles.row}>
        <ControlText style={layoutStyles.fill}>{summary}</ControlText>
        <Touchable
          label={`Start ${plan.name}`}
          onPress={() => startExercises(plan.name, plan.stretches)}
          style={[styles.row, styles.startButton]}
        >
          <Play size={16} color={theme.colors.accent} />
          <ButtonText tone="accent">Start</ButtonText>
        </Touchable>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
  posters: { flexDirection: 'row', justifyContent: 'space-between', marginTop: theme.spacing.xs },
  startButton: {
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.accentSurface,
  },
})
