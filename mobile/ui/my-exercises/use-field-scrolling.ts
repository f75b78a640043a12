import { type RefObject, useRef } from 'react'
import type { ScrollView } from 'react-native'

import { theme } from '@/mobile/theme/theme'

export type FieldScrolling<FieldName> = {
  /** Records the top of a field, relative to the scroll content. */
  setFieldOffset: (name: FieldName, offset: number) => void
  setFocusedField: (name: FieldName | null) => void
  scrollToField: (name: FieldName) => void
  /** Pass as the scroll view's `onLayout`: the keyboard shrinks the view, which can hide the focused field. */
  scrollToFocusedField: () => void
}

export function useFieldScrolling<FieldName>(scrollViewRef: RefObject<ScrollView | null>): FieldScrolling<FieldName> {
  const fieldOffsets = useRef(new Map<FieldName, number>())
  const focusedField = useRef<FieldName | null>(null)

  function scrollToField(name: FieldName): void {
    const offset = fieldOffsets.current.get(name)
    if (offset !== undefined) scrollViewRef.current?.scrollTo({ y: offset - theme.spacing.sm })
  }

  return {
    setFieldOffset(name, offset) {
      fieldOffsets.current.set(name, offset)
    },
    setFocusedField(name) {
      focusedField.current = name
    },
    scrollToField,
    scrollToFocusedField() {
      if (focusedField.current !== null) scrollToField(focusedField.current)
    },
  }
}
