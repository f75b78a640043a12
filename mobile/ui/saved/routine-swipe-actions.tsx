import { useRecyclingState } from '@shopify/flash-list'
import { type ReactNode, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { ControlText, TONE_COLORS } from '@/mobile/ui/ds/typography/text'
import { ROUTINE_ACTIONS, type RoutineAction } from '@/mobile/ui/saved/routine-actions'

const BUTTON_WIDTH = 72

type RoutineSwipeActionsProps = {
  routineId: string
  onAction: (action: RoutineAction) => void
  /** `isRevealed` is true from the start of a swipe until the row has closed. A tap then only closes the row. */
  children: (isRevealed: boolean) => ReactNode
}

/** Swiping left reveals the actions. They are mounted only then, so a screen reader meets no hidden button. */
export function RoutineSwipeActions({ routineId, onAction, children }: RoutineSwipeActionsProps): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null)

  // The list recycles this component for other routines.
  const [isRevealed, setIsRevealed] = useRecyclingState(false, [routineId])
  useEffect(() => swipeable.current?.reset(), [routineId])

  function runAction(action: RoutineAction): void {
    swipeable.current?.close()
    onAction(action)
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={() => (
        <View style={styles.actions}>
          {isRevealed &&
            ROUTINE_ACTIONS.map(({ action, label, icon: Icon, tone }) => (
              <Touchable
                key={action}
                label={label}
                onPress={() => runAction(action)}
                style={[styles.button, styles[tone]]}
              >
                <Icon size={22} color={TONE_COLORS[tone]} />
                <ControlText tone={tone} maxFontSizeMultiplier={1.2}>
                  {label}
                </ControlText>
              </Touchable>
            ))}
        </View>
      )}
    >
      {children(isRevealed)}
    </Swipeable>
  )
}

const styles = StyleSheet.create({
  container: { borderRadius: theme.radius.card, backgroundColor: theme.colors.card },
  actions: { flexDirection: 'row', width: BUTTON_WIDTH * ROUTINE_ACTIONS.length },
  button: { width: BUTTON_WIDTH, alignItems: 'center', justifyContent: 'center', gap: theme.spacing.xs },
  accent: { backgroundColor: theme.colors.accentSurface },
  danger: { backgroundColor: theme.colors.dangerSurface },
})
