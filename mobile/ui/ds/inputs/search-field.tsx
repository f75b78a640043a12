import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { inputStyles, sharedInputProps } from '@/mobile/ui/ds/inputs/text-field'

type SearchFieldProps = { label: string; value: string; onChange: (value: string) => void }

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Search size={18} color={theme.colors.textSecondary} />
      <TextInput
        {...sharedInputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[inputStyles.text, styles.input]}
      />
      {value !== '' && <IconButton label="Clear search" icon={X} tone="secondary" onPress={() => onChange('')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingLeft: theme.spacing.md,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.card,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingVertical: 0 },
})
