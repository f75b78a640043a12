import { router } from '@/mobile/api/trpc'

export const healthRouter = router({})
