import type { LucideIcon } from 'lucide-react-native'
import type { ComponentType, ReactNode } from 'react'
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { ButtonText, type Tone, TONE_COLORS } from '@/mobile/ui/ds/typography/text'

type ButtonProps = {
  label: string
  onPress: () => void
  icon?: LucideIcon
  disabled?: boolean
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  style?: StyleProp<ViewStyle>
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    borderRadius: theme.radius.control,
  },
  box: { minHeight: 52, paddingHorizontal: theme.spacing.md, paddingVertical: theme.spacing.xs },
  primary: { backgroundColor: theme.colors.accent },
  outline: { borderWidth: 1, borderColor: theme.colors.accent },
  danger: { backgroundColor: theme.colors.dangerSurface },
  text: { flexShrink: 1 },
})

function createButton(tone: Tone, variantStyle: StyleProp<ViewStyle>): ComponentType<ButtonProps> {
  return function Button({ label, onPress, icon: Icon, disabled, isBusy, style }: ButtonProps): ReactNode {
    return (
      <Touchable
        label={label}
        onPress={onPress}
        disabled={disabled || isBusy}
        aria-busy={isBusy}
        style={[styles.button, variantStyle, style]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={TONE_COLORS[tone]} />
        ) : (
          Icon && <Icon size={18} color={TONE_COLORS[tone]} />
        )}
        <ButtonText tone={tone} style={styles.text}>
          {label}
        </ButtonText>
      </Touchable>
    )
  }
}

export const PrimaryButton = createButton('onAccent', [styles.box, styles.primary])
export const OutlineButton = createButton('accent', [styles.box, styles.outline])
export const DangerButton = createButton('danger', [styles.box, styles.danger])
export const TextButton = createButton('accent', null)
