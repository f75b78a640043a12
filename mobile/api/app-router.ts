import { customExercisesRouter } from '@/mobile/api/custom-exercises.router'
import { downloadsRouter } from '@/mobile/api/downloads.router'
import { exercisesRouter } from '@/mobile/api/exercises.router'
import { filesRouter } from '@/mobile/api/files.router'
import { generatorRouter } from '@/mobile/api/generator.router'
import { healthRouter } from '@/mobile/api/health.router'
import { historyRouter } from '@/mobile/api/history.router'
import { playbackRouter } from '@/mobile/api/playback.router'
import { routinesRouter } from '@/mobile/api/routines.router'
import { settingsRouter } from '@/mobile/api/settings.router'
import { router } from '@/mobile/api/trpc'
import { watchRouter } from '@/mobile/api/watch.router'

export const appRouter = router({
  customExercises: customExercisesRouter,
  downloads: downloadsRouter,
  exercises: exercisesRouter,
  files: filesRouter,
  generator: generatorRouter,
  health: healthRouter,
  history: historyRouter,
  playback: playbackRouter,
  routines: routinesRouter,
  settings: settingsRouter,
  watch: watchRouter,
})

export type AppRouter = typeof appRouter
