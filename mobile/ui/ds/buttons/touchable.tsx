import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { theme } from '@/mobile/theme/theme'

type TouchableProps = Omit<PressableProps, 'style' | 'aria-label'> & {
  /** What a screen reader announces. Required, so that no control lacks it. */
  label: string
  onPress: () => void
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a label, a role, pressed and disabled feedback, and the minimum touch target. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled === true && styles.disabled,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  target: { minHeight: theme.touchTarget, minWidth: theme.touchTarget },
  pressed: { opacity: theme.opacity.pressed },
  disabled: { opacity: theme.opacity.disabled },
})
