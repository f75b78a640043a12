import { z } from 'zod'

import { procedure, router } from '@/mobile/api/trpc'
import { builtInVideos } from '@/mobile/catalog/videos'
import type { Video } from '@/mobile/domain/downloads/video'

const exerciseIdInputSchema = z.object({ exerciseId: z.string() })
/** Repeated ids and ids of exercises without a clip are ignored. */
const exerciseIdsInputSchema = z.object({ exerciseIds: z.array(z.string()) })

export const downloadsRouter = router({
  getSummary: procedure
    .input(exerciseIdsInputSchema)
    .query(({ ctx, input }) => ctx.downloads.getSummary(findVideos(input.exerciseIds))),

  getLocalVideo: procedure
    .input(exerciseIdInputSchema)
    .query(({ ctx, input }) => ctx.downloads.getLocalVideo(input.exerciseId)),

  /** Also retries. Resolves when the clips are queued. */
  start: procedure
    .input(exerciseIdsInputSchema)
    .mutation(({ ctx, input }) => ctx.downloads.start(findVideos(input.exerciseIds))),

  cancel: procedure.input(exerciseIdsInputSchema).mutation(({ ctx, input }) => ctx.downloads.cancel(input.exerciseIds)),

  delete: procedure.input(exerciseIdInputSchema).mutation(({ ctx, input }) => ctx.downloads.delete(input.exerciseId)),

  deleteAll: procedure.mutation(({ ctx }) => ctx.downloads.deleteAll()),
})

function findVideos(exerciseIds: readonly string[]): Video[] {
  const idSet = new Set(exerciseIds)
  return builtInVideos.filter(video => idSet.has(video.exerciseId))
}
