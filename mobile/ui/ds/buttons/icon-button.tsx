import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { type Tone, TONE_COLORS } from '@/mobile/ui/ds/typography/text'

type IconButtonProps = {
  label: string
  icon: LucideIcon
  onPress: () => void
  tone?: Tone
  disabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({ icon: Icon, tone = 'primary', style, ...touchableProps }: IconButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <Icon size={22} color={TONE_COLORS[tone]} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
})
