import { z } from 'zod'

import { nameSchema } from '@/mobile/domain/name'
import {
  fileExerciseSchema,
  fileSettingsSchema,
  fileStepsSchema,
  fileTimestampSchema,
} from '@/mobile/domain/routine-file/file-schemas'

export const MAX_CUSTOM_EXERCISE_COUNT = 600
const DEFAULT_ROUTINE_NAME = 'Imported routine'

/** The keys of a routine that an import keeps. `id`, `totalSec` and `saved` are not read. */
export const fileRoutineSchema = z.object({
  name: nameSchema.nullish().transform(name => name ?? DEFAULT_ROUTINE_NAME),
  settings: fileSettingsSchema,
  steps: fileStepsSchema,
  createdAt: fileTimestampSchema,
})

export const ROUTINE_FORMAT = {
  name: 'routine',
  version: 1,
  maxByteCount: 2 * 1024 * 1024,
  schema: z.object({
    routine: fileRoutineSchema,
    customExercises: z.array(fileExerciseSchema).max(MAX_CUSTOM_EXERCISE_COUNT),
  }),
}
