import { importPickedFile } from '@/mobile/api/files/import-file'
import { procedure, router } from '@/mobile/api/trpc'
import { selectExcludedIds, selectExercises } from '@/mobile/db/exercise.dao'
import { selectSavedRoutines } from '@/mobile/db/routine.dao'
import { selectSessions } from '@/mobile/db/session.dao'
import { readAppSettings } from '@/mobile/db/settings.dao'
import { getBackupFileName, serializeBackup } from '@/mobile/domain/backup/backup-file'
import { createExerciseMap } from '@/mobile/domain/exercise'
import { routineSchema } from '@/mobile/domain/routine'
import { getRoutineFileName, serializeRoutineFile } from '@/mobile/domain/routine-file/serialize-routine-file'

export const filesRouter = router({
  importFile: procedure.mutation(({ ctx }) => importPickedFile(ctx)),

  exportRoutine: procedure.input(routineSchema).mutation(async ({ ctx, input: routine }) => {
    const file = serializeRoutineFile(routine, createExerciseMap(await ctx.database.read(selectExercises)))
    if (!file.ok) return file.reason

    await ctx.ports.fileTransfer.shareFile({ name: getRoutineFileName(routine.name), text: file.text })
    return 'shared'
  }),

  exportBackup: procedure.mutation(async ({ ctx }) => {
    const settings = await readAppSettings(ctx.ports.settingsStorage)
    const backup = await ctx.database.read(async db => ({
      settings,
      customExercises: (await selectExercises(db)).filter(exercise => exercise.isCustom),
      excludedExerciseIds: await selectExcludedIds(db),
      routines: await selectSavedRoutines(db),
      sessions: await selectSessions(db),
    }))
    const text = serializeBackup(backup)
    if (text === null) return 'too_large'

    await ctx.ports.fileTransfer.shareFile({ name: getBackupFileName(new Date()), text })
    return 'shared'
  }),
})
