import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { rowStyles, RowText } from '@/mobile/ui/ds/surfaces/list-row'

type SwitchRowProps = {
  label: string
  description?: string
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

/** The whole row is the switch, so it is one large target and one screen-reader element. */
export function SwitchRow({ label, description, value, onChange, disabled }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowText label={label} description={description} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: theme.colors.track },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: theme.colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: theme.colors.textSecondary },
  checkedThumb: { backgroundColor: theme.colors.onAccent },
})
