import { procedure, router } from '@/mobile/api/trpc'
import { readAppSettings, writeAppSettings } from '@/mobile/db/settings.dao'
import { appSettingsSchema } from '@/mobile/domain/app-settings'

export const settingsRouter = router({
  get: procedure.query(({ ctx }) => readAppSettings(ctx.ports.settingsStorage)),

  set: procedure
    .input(appSettingsSchema)
    .mutation(({ ctx, input }) => writeAppSettings(ctx.ports.settingsStorage, input)),
})
