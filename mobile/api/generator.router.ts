import { z } from 'zod'

import { procedure, router } from '@/mobile/api/trpc'
import { recordHistoryKey, selectHistoryKeys } from '@/mobile/db/history-key.dao'
import { replaceDraft, selectDraft } from '@/mobile/db/routine.dao'
import { DEFAULT_GENERATOR_SETTINGS } from '@/mobile/domain/generator-settings'
import { routineSchema } from '@/mobile/domain/routine'

export const generatorRouter = router({
  getState: procedure.query(({ ctx }) =>
    ctx.database.read(async db => {
      const historyKeys = await selectHistoryKeys(db)
      return {
        lastSettings: historyKeys[0]?.settings ?? DEFAULT_GENERATOR_SETTINGS,
        recentRoutineExerciseIds: historyKeys.map(historyKey => historyKey.exerciseIds),
        draft: await selectDraft(db),
      }
    }),
  ),

  /** Stores a newly generated or edited draft and adds its exercises to the variety history. */
  storeDraft: procedure.input(routineSchema.extend({ saved: z.literal(false) })).mutation(({ ctx, input }) =>
    ctx.database.write(async db => {
      await replaceDraft(db, input)
      await recordHistoryKey(db, input)
    }),
  ),
})
