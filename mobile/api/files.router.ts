import { router } from '@/mobile/api/trpc'

export const filesRouter = router({})
