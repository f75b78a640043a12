import type { ComponentProps, ReactNode } from 'react'
import { type Control, Controller, useController, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import type { z } from 'zod'

import {
  CUSTOM_EXERCISE_TYPES,
  type CustomExerciseFields,
  type customExerciseFieldsSchema,
  type CustomExerciseType,
} from '@/mobile/domain/custom-exercise'
import { DIFFICULTIES, FOCUS_AREAS } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { MultiSelectChips } from '@/mobile/ui/ds/controls/multi-select-chips'
import { SegmentedControl } from '@/mobile/ui/ds/controls/segmented-control'
import { SwitchRow } from '@/mobile/ui/ds/controls/switch-row'
import { FieldError, TextField } from '@/mobile/ui/ds/inputs/text-field'
import { Section } from '@/mobile/ui/ds/layout/section'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { Caption } from '@/mobile/ui/ds/typography/text'
import { EquipmentPicker } from '@/mobile/ui/generate/equipment-picker'
import { EXERCISE_TYPE_LABELS } from '@/mobile/ui/my-exercises/exercise-type-labels'
import type { FieldScrolling } from '@/mobile/ui/my-exercises/use-field-scrolling'
import { DIFFICULTY_LABELS, FOCUS_AREA_LABELS } from '@/mobile/ui/text/labels'

export type ExerciseFormValues = z.input<typeof customExerciseFieldsSchema>

type FieldsProps = {
  control: Control<ExerciseFormValues, unknown, CustomExerciseFields>
  scrolling: FieldScrolling<keyof ExerciseFormValues>
}

const TYPE_HINTS: Record<CustomExerciseType, string> = {
  exercise: 'Used in the main set of a workout.',
  hold: 'Held still. Used in cool-downs.',
  move: 'Done in motion. Used in warm-ups.',
}

const SWITCHES = [
  { name: 'isPerSide', label: 'Each side', description: 'You get a cue to switch halfway.' },
  { name: 'isCardio', label: 'Cardio', description: 'Picked more often for Fat Burn.' },
  { name: 'isHighImpact', label: 'Jumping', description: 'Left out when No jumping is on.' },
  { name: 'isOnFloor', label: 'On the floor', description: 'Grouped with other floor work.' },
] as const

/** Render directly inside the scroll view: the offsets of the fields are relative to their parent. */
export function ExerciseFormFields({ control, scrolling }: FieldsProps): ReactNode {
  const type = useWatch({ control, name: 'type' })
  return (
    <>
      <FormTextField
        control={control}
        scrolling={scrolling}
        name="name"
        label="Name"
        placeholder="For example, Duck Walk"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="focusAreas"
        render={({ field, fieldState }) => (
          <View onLayout={event => scrolling.setFieldOffset('focusAreas', event.nativeEvent.layout.y)}>
            <Section label="Focus areas">
              <MultiSelectChips
                label="Focus areas"
                options={FOCUS_AREAS}
                getOptionLabel={area => FOCUS_AREA_LABELS[area]}
                value={field.value}
                onChange={field.onChange}
              />
              <FieldError error={fieldState.error?.message} />
            </Section>
          </View>
        )}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <Section label="Type">
            <SegmentedControl
              label="Type"
              options={CUSTOM_EXERCISE_TYPES}
              getOptionLabel={option => EXERCISE_TYPE_LABELS[option]}
              value={field.value}
              onChange={field.onChange}
            />
            <Caption>{TYPE_HINTS[field.value]}</Caption>
          </Section>
        )}
      />
      <Controller
        control={control}
        name="difficulty"
        render={({ field }) => (
          <Section label="Level">
            <SegmentedControl
              label="Level"
              options={DIFFICULTIES}
              getOptionLabel={difficulty => DIFFICULTY_LABELS[difficulty]}
              value={field.value}
              onChange={field.onChange}
            />
          </Section>
        )}
      />
      <Controller
        control={control}
        name="equipment"
        render={({ field }) => (
          <Section label="Equipment">
            <EquipmentPicker value={field.value} onChange={field.onChange} />
          </Section>
        )}
      />
      <FormTextField
        control={control}
        scrolling={scrolling}
        name="defaultSec"
        label="Default seconds"
        hint={
          type === 'exercise'
            ? 'Used for Try it and as the starting custom time. In a workout, the timer style decides.'
            : 'How long the stretch lasts, both sides included.'
        }
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        scrolling={scrolling}
        name="cues"
        label="Notes"
        hint="Optional. Each line becomes a form cue."
        multiline
      />
      <Section label="More details (optional)">
        <RowCard>
          {SWITCHES.map(({ name, ...text }) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field }) => <SwitchRow {...text} value={field.value} onChange={field.onChange} />}
            />
          ))}
        </RowCard>
      </Section>
    </>
  )
}

type FormTextFieldProps = FieldsProps &
  ComponentProps<typeof TextField> & { name: 'name' | 'defaultSec' | 'cues'; hint?: string }

function FormTextField({ control, scrolling, name, hint, ...textFieldProps }: FormTextFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <View onLayout={event => scrolling.setFieldOffset(name, event.nativeEvent.layout.y)} style={styles.field}>
      <TextField
        {...textFieldProps}
        value={String(field.value)}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onFocus={() => scrolling.setFocusedField(name)}
        onBlur={() => scrolling.setFocusedField(null)}
      />
      {hint !== undefined && <Caption>{hint}</Caption>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: theme.spacing.sm },
})
