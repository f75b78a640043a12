import { TRPCError } from '@trpc/server'
import { z } from 'zod'

import { procedure, router } from '@/mobile/api/trpc'
import { deleteCustomExercise, hasDuplicateName } from '@/mobile/db/custom-exercise.dao'
import { selectExercise, upsertExercises } from '@/mobile/db/exercise.dao'
import { countSavedRoutinesUsing } from '@/mobile/db/routine.dao'
import { createCustomExercise, customExerciseFieldsSchema, updateCustomExercise } from '@/mobile/domain/custom-exercise'

type SaveResult = { ok: true } | { ok: false; reason: 'duplicate_name' }

const idInputSchema = z.object({ id: z.string().min(1) })

export const customExercisesRouter = router({
  /** Adds or updates the exercise with `id`. Idempotent, because the caller chooses the id. */
  save: procedure
    .input(idInputSchema.extend({ fields: customExerciseFieldsSchema }))
    .mutation(({ ctx, input: { id, fields } }) =>
      ctx.database.write(async (db): Promise<SaveResult> => {
        const storedExercise = await selectExercise(db, id)
        if (storedExercise && !storedExercise.isCustom) {
          throw new TRPCError({ code: 'FORBIDDEN', message: `id "${id}" belongs to a built-in exercise.` })
        }
        if (await hasDuplicateName(db, { id, name: fields.name })) return { ok: false, reason: 'duplicate_name' }

        const exercise = storedExercise
          ? updateCustomExercise(storedExercise, fields)
          : createCustomExercise(fields, { id, createdAt: new Date().toISOString() })
        await upsertExercises(db, [exercise])
        return { ok: true }
      }),
    ),

  countSavedRoutines: procedure
    .input(idInputSchema)
    .query(({ ctx, input }) => ctx.database.read(db => countSavedRoutinesUsing(db, input.id))),

  delete: procedure
    .input(idInputSchema)
    .mutation(({ ctx, input }) => ctx.database.write(db => deleteCustomExercise(db, input.id))),
})
