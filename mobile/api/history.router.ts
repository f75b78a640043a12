import { router } from '@/mobile/api/trpc'

export const historyRouter = router({})
