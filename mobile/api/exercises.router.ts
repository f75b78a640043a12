import { z } from 'zod'

import { procedure, router } from '@/mobile/api/trpc'
import { deleteExclusion, insertExclusion, selectExcludedIds, selectExercises } from '@/mobile/db/exercise.dao'

export const exercisesRouter = router({
  list: procedure.query(({ ctx }) => ctx.database.read(selectExercises)),

  listExcludedIds: procedure.query(({ ctx }) => ctx.database.read(selectExcludedIds)),

  setExcluded: procedure
    .input(z.object({ exerciseId: z.string(), isExcluded: z.boolean() }))
    .mutation(({ ctx, input: { exerciseId, isExcluded } }) =>
      ctx.database.write(db => (isExcluded ? insertExclusion(db, exerciseId) : deleteExclusion(db, exerciseId))),
    ),
})
