import { z } from 'zod'

export const VIDEO_MODES = ['stream', 'offline', 'off'] as const
export const GET_READY_OPTIONS_SEC = [0, 5, 10, 15] as const

export const appSettingsSchema = z.object({
  sound: z.boolean(),
  haptics: z.boolean(),
  videoMode: z.enum(VIDEO_MODES),
  getReadySec: z.literal(GET_READY_OPTIONS_SEC),
  playInSilentMode: z.boolean(),
  voiceCoach: z.boolean(),
})

export type AppSettings = z.infer<typeof appSettingsSchema>
export type VideoMode = AppSettings['videoMode']

export const DEFAULT_APP_SETTINGS: AppSettings = {
  sound: true,
  haptics: true,
  videoMode: 'stream',
  getReadySec: 5,
  playInSilentMode: false,
  voiceCoach: false,
}
