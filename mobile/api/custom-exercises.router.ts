import { router } from '@/mobile/api/trpc'

export const customExercisesRouter = router({})
