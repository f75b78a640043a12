import { zodResolver } from '@hookform/resolvers/zod'
import { useMutation } from '@tanstack/react-query'
import { type ReactNode, useEffect, useRef, useState } from 'react'
import { type FieldErrors, useForm } from 'react-hook-form'
import { ScrollView, StyleSheet, View } from 'react-native'
import { v4 as createId } from 'uuid'

import {
  type CustomExerciseFields,
  customExerciseFieldsSchema,
  getCustomExerciseFields,
} from '@/mobile/domain/custom-exercise'
import type { Exercise } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { useLeaveConfirmation } from '@/mobile/ui/components/use-leave-confirmation'
import { useInvalidate, useTRPC } from '@/mobile/ui/data/api'
import { INLINE_ERROR_META, WRITE_ERROR_MESSAGE } from '@/mobile/ui/data/query-client'
import { useExerciseMap } from '@/mobile/ui/data/use-exercises'
import { PrimaryButton } from '@/mobile/ui/ds/buttons/buttons'
import { Notice } from '@/mobile/ui/ds/feedback/notice'
import { showSuccessToast } from '@/mobile/ui/ds/feedback/toast'
import { Deferred } from '@/mobile/ui/ds/layout/deferred'
import { ScreenHeader, TopBar } from '@/mobile/ui/ds/layout/headers'
import { Footer, layoutStyles, Screen } from '@/mobile/ui/ds/layout/screen'
import { ConfirmDialog } from '@/mobile/ui/ds/modals/confirm-dialog'
import { ExerciseFormFields, type ExerciseFormValues } from '@/mobile/ui/my-exercises/exercise-form-fields'
import { useFieldScrolling } from '@/mobile/ui/my-exercises/use-field-scrolling'
import type { ScreenProps } from '@/mobile/ui/root/routes'

const NEW_EXERCISE_FIELDS: CustomExerciseFields = {
  name: '',
  type: 'exercise',
  focusAreas: [],
  difficulty: 1,
  equipment: [],
  defaultSec: 30,
  cues: '',
  isPerSide: false,
  isCardio: false,
  isHighImpact: false,
  isOnFloor: false,
}

/** The fields that can be invalid, from top to bottom. */
const VALIDATED_FIELDS = ['name', 'focusAreas', 'defaultSec', 'cues'] as const

function getInitialValues(exercise: Exercise | undefined): ExerciseFormValues {
  const fields = exercise ? getCustomExerciseFields(exercise) : NEW_EXERCISE_FIELDS
  return { ...fields, defaultSec: String(fields.defaultSec) }
}

export function ExerciseFormScreen({ navigation, route }: ScreenProps<'ExerciseForm'>): ReactNode {
  const isNew = route.params.exerciseId === null
  // The id is fixed for the life of the form, so a double tap on Save writes one exercise.
  const [id] = useState(() => route.params.exerciseId ?? createId())
  const defaultValues = getInitialValues(useExerciseMap().get(id))
  const form = useForm({ resolver: zodResolver(customExerciseFieldsSchema), defaultValues })
  const scrollViewRef = useRef<ScrollView>(null)
  const scrolling = useFieldScrolling<keyof ExerciseFormValues>(scrollViewRef)
  const saveMutation = useMutation(
    useTRPC().customExercises.save.mutationOptions({ meta: INLINE_ERROR_META, onSuccess: useInvalidate('exercises') }),
  )
  const isSaved = saveMutation.data?.ok === true
  const { isAsking, confirmLeave, cancelLeave } = useLeaveConfirmation(form.formState.isDirty && !isSaved)

  // Leaves in an effect, because the leave confirmation is released only by the render after the save.
  useEffect(() => {
    if (!isSaved) return
    showSuccessToast(isNew ? 'Exercise added.' : 'Changes saved.')
    navigation.goBack()
  }, [isSaved, isNew, navigation])

  function showDuplicateNameError(): void {
    form.setError('name', { message: 'You already have an exercise with this name.' })
    scrolling.scrollToField('name')
  }

  function saveExercise(fields: CustomExerciseFields): void {
    saveMutation.mutate({ id, fields }, { onSuccess: result => result.ok || showDuplicateNameError() })
  }

  function scrollToFirstError(errors: FieldErrors<ExerciseFormValues>): void {
    const invalidField = VALIDATED_FIELDS.find(name => name in errors)
    if (invalidField) scrolling.scrollToField(invalidField)
  }

  return (
    <Screen>
      <TopBar onBack={() => navigation.goBack()} />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={scrolling.scrollToFocusedField}
        contentContainerStyle={[layoutStyles.listContent, styles.content]}
      >
        <ScreenHeader title={isNew ? 'New exercise' : 'Edit exercise'} subtitle="My Exercises" />
        <Deferred>
          <ExerciseFormFields control={form.control} scrolling={scrolling} />
        </Deferred>
      </ScrollView>
      {saveMutation.isError && (
        <View style={[layoutStyles.gutter, styles.notice]}>
          <Notice tone="danger" message={WRITE_ERROR_MESSAGE} />
        </View>
      )}
      <Footer>
        <PrimaryButton
          label="Save"
          isBusy={saveMutation.isPending || isSaved}
          onPress={() => void form.handleSubmit(saveExercise, scrollToFirstError)()}
          style={layoutStyles.fill}
        />
      </Footer>
      {isAsking && (
        <ConfirmDialog
          title={isNew ? 'Discard this exercise?' : 'Discard your changes?'}
          message="What you entered has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={confirmLeave}
          onCancel={cancelLeave}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: theme.spacing.xl },
  notice: { paddingVertical: theme.spacing.sm },
})
