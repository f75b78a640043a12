import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { BodyStrong, Caption, type Tone, TONE_COLORS } from '@/mobile/ui/ds/typography/text'

type RowTextProps = { label: string; description?: string; tone?: Tone }
type RowProps = RowTextProps & { onPress: () => void; disabled?: boolean }

export function RowText({ label, description, tone }: RowTextProps): ReactNode {
  return (
    <View style={rowStyles.text}>
      <BodyStrong tone={tone}>{label}</BodyStrong>
      {description !== undefined && <Caption>{description}</Caption>}
    </View>
  )
}

/** A row that performs an action, in a sheet or a `RowCard`. */
export function ActionRow({ icon: Icon, onPress, disabled, ...text }: RowProps & { icon: LucideIcon }): ReactNode {
  return (
    <Touchable
      label={text.label}
      accessibilityHint={text.description}
      onPress={onPress}
      disabled={disabled}
      style={rowStyles.row}
    >
      <Icon size={22} color={TONE_COLORS[text.tone ?? 'accent']} />
      <RowText {...text} />
    </Touchable>
  )
}

/** A row that opens another screen. */
export function LinkRow({ onPress, disabled, ...text }: RowProps): ReactNode {
  return (
    <Touchable
      label={text.label}
      accessibilityHint={text.description}
      onPress={onPress}
      disabled={disabled}
      style={rowStyles.row}
    >
      <RowText {...text} />
      <ChevronRight size={20} color={theme.colors.textSecondary} />
    </Touchable>
  )
}

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, minHeight: 56, paddingVertical: 10 },
  text: { flex: 1 },
})
