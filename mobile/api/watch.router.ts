import { router } from '@/mobile/api/trpc'

export const watchRouter = router({})
