import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { ControlText, TONE_COLORS } from '@/mobile/ui/ds/typography/text'
import { ROUTINE_ACTIONS, type RoutineAction } from '@/mobile/ui/saved/routine-actions'

const BUTTON_WIDTH = 72

type RoutineSwipeActionsProps = PropsWithChildren<{ routineId: string; onAction: (action: RoutineAction) => void }>

/** Swiping `children` left reveals the actions. They are mounted only then, so a screen reader meets no hidden button. */
export function RoutineSwipeActions({ routineId, onAction, children }: RoutineSwipeActionsProps): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null)
  const [revealedRoutineId, setRevealedRoutineId] = useState<string | null>(null)
  const isRevealed = revealedRoutineId === routineId

  // The list recycles this component for other routines.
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
      onSwipeableOpenStartDrag={() => setRevealedRoutineId(routineId)}
      onSwipeableClose={() => setRevealedRoutineId(null)}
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
      {children}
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
