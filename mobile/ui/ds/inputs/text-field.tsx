import { type ReactNode, type Ref, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { useLiveRegion } from '@/mobile/ui/ds/feedback/announcements'
import { Caption, Label } from '@/mobile/ui/ds/typography/text'

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string
  /** Shown below the field and announced. */
  error?: string
  ref?: Ref<TextInput>
}

export const sharedInputProps = {
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: 2,
  placeholderTextColor: theme.colors.textSecondary,
  selectionColor: theme.colors.accent,
} satisfies TextInputProps

export function TextField({ label, error, onFocus, onBlur, ...inputProps }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={styles.field}>
      <Label>{label}</Label>
      <TextInput
        aria-label={label}
        {...sharedInputProps}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={event => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        style={[
          inputStyles.text,
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          error !== undefined && styles.invalidInput,
        ]}
      />
      <FieldError error={error} />
    </View>
  )
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  useLiveRegion(error)
  if (error === undefined) return null
  return (
    <Caption role="alert" aria-live="polite" tone="danger">
      {error}
    </Caption>
  )
}

export const inputStyles = StyleSheet.create({
  text: {
    color: theme.colors.text,
    fontFamily: theme.fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
})

const styles = StyleSheet.create({
  field: { gap: theme.spacing.sm },
  input: {
    minHeight: 48,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
    borderWidth: 1,
    borderColor: theme.colors.track,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.card,
  },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
  focusedInput: { borderColor: theme.colors.accent },
  invalidInput: { borderColor: theme.colors.danger },
})
