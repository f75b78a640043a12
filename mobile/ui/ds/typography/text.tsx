import { mapValues } from 'es-toolkit'
import type { ComponentType, ReactNode } from 'react'
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'

import { theme } from '@/mobile/theme/theme'

const { colors, fonts } = theme

export const TONE_COLORS = {
  primary: colors.text,
  secondary: colors.textSecondary,
  accent: colors.accent,
  onAccent: colors.onAccent,
  rest: colors.rest,
  success: colors.success,
  danger: colors.danger,
}

export type Tone = keyof typeof TONE_COLORS
type StyledTextProps = TextProps & { tone?: Tone; isCentered?: boolean }

const toneStyles = StyleSheet.create(mapValues(TONE_COLORS, color => ({ color })))
const alignmentStyles = StyleSheet.create({ centered: { textAlign: 'center' } })

/** Saira has a tall descent: iOS clips its capitals when `lineHeight` is under 1.2 times `fontSize`. */
function createText(baseStyle: TextStyle, defaults: StyledTextProps): ComponentType<StyledTextProps> {
  const styles = StyleSheet.create({ base: baseStyle })
  return function StyledText(props: StyledTextProps): ReactNode {
    const { tone = 'primary', isCentered, style, ...textProps } = { ...defaults, ...props }
    return (
      <Text
        maxFontSizeMultiplier={2}
        {...textProps}
        style={[styles.base, toneStyles[tone], isCentered && alignmentStyles.centered, style]}
      />
    )
  }
}

/** The title of a screen. */
export const Title = createText(
  { fontFamily: fonts.display, fontSize: 34, lineHeight: 41, textTransform: 'uppercase' },
  { role: 'heading', maxFontSizeMultiplier: 1.3 },
)

/** The title of a card, dialog or sheet. */
export const Heading = createText(
  { fontFamily: fonts.display, fontSize: 23, lineHeight: 28, textTransform: 'uppercase' },
  { role: 'heading', maxFontSizeMultiplier: 1.5 },
)

export const LargeNumeral = createText(
  { fontFamily: fonts.display, fontSize: 34, lineHeight: 41 },
  { maxFontSizeMultiplier: 1.3 },
)

export const Numeral = createText(
  { fontFamily: fonts.display, fontSize: 23, lineHeight: 28 },
  { maxFontSizeMultiplier: 1.5 },
)

export const Label = createText(
  { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18, letterSpacing: 1.5, textTransform: 'uppercase' },
  { tone: 'secondary' },
)

export const ButtonText = createText(
  { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22, letterSpacing: 1.4, textTransform: 'uppercase' },
  { isCentered: true, maxFontSizeMultiplier: 1.5 },
)

export const Body = createText({ fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 }, {})

export const BodyStrong = createText({ fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 }, {})

export const Caption = createText({ fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 }, { tone: 'secondary' })

/** The text of a chip or a segment. */
export const ControlText = createText({ fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 }, {})
