import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { PropsWithChildren, ReactNode } from 'react'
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

function RowButton({ label, description, onPress, disabled, children }: PropsWithChildren<RowProps>): ReactNode {
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      onPress={onPress}
      disabled={disabled}
      style={rowStyles.row}
    >
      {children}
    </Touchable>
  )
}

/** A row that performs an action, in a sheet or a `RowCard`. */
export function ActionRow({ icon: Icon, ...row }: RowProps & { icon: LucideIcon }): ReactNode {
  return (
    <RowButton {...row}>
      <Icon size={22} color={TONE_COLORS[row.tone ?? 'accent']} />
      <RowText {...row} />
    </RowButton>
  )
}

/** A row that opens another screen. */
export function LinkRow(row: RowProps): ReactNode {
  return (
    <RowButton {...row}>
      <RowText {...row} />
      <ChevronRight size={20} color={theme.colors.textSecondary} />
    </RowButton>
  )
}

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md, minHeight: 56, paddingVertical: 10 },
  text: { flex: 1 },
})
