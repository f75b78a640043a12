import { router } from '@/mobile/api/trpc'

export const downloadsRouter = router({})
