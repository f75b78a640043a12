import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { stretchCategoryDetails } from '@/mobile/catalog/stretch-sessions'
import { STRETCH_CATEGORIES, type StretchCategory } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { ExercisePoster } from '@/mobile/ui/components/exercise-poster'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { TabHeader } from '@/mobile/ui/ds/layout/headers'
import { ScrollContent, TabScreen } from '@/mobile/ui/ds/layout/screen'
import { Caption, ControlText, Heading } from '@/mobile/ui/ds/typography/text'
import { useStackNavigation } from '@/mobile/ui/root/routes'
import { getBuiltInStretch, listStretchPlans } from '@/mobile/ui/stretch/stretch-plans'
import { formatCount } from '@/mobile/ui/text/format'

const POSTER_TO_SCREEN_RATIO = 0.3

export function StretchScreen(): ReactNode {
  return (
    <TabScreen>
      <TabHeader title="Stretch" subtitle="Loosen up and recover" />
      <ScrollContent>
        <View style={styles.cards}>
          {STRETCH_CATEGORIES.map(category => (
            <CategoryCard key={category} category={category} />
          ))}
        </View>
      </ScrollContent>
    </TabScreen>
  )
}

function CategoryCard({ category }: { category: StretchCategory }): ReactNode {
  const navigation = useStackNavigation()
  const { width } = useWindowDimensions()
  const { name, description, coverExerciseId } = stretchCategoryDetails[category]
  const minutes = listStretchPlans(category).map(plan => plan.minutes)
  const summary = `${formatCount(minutes.length, 'session')} · ${Math.min(...minutes)}–${Math.max(...minutes)} min`
  return (
    <Touchable
      label={name}
      accessibilityHint={`${description} ${summary}`}
      onPress={() => navigation.navigate('StretchCategory', { category })}
      style={styles.card}
    >
      <View style={styles.text}>
        <Heading role="none">{name}</Heading>
        <Caption>{description}</Caption>
        <ControlText tone="accent">{summary}</ControlText>
      </View>
      <ExercisePoster exercise={getBuiltInStretch(coverExerciseId)} size={Math.round(width * POSTER_TO_SCREEN_RATIO)} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  cards: { gap: theme.spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingLeft: theme.spacing.lg,
    paddingRight: theme.spacing.sm,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.card,
  },
  text: { flex: 1, gap: 2, paddingVertical: theme.spacing.md },
})
