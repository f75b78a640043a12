import { initTRPC } from '@trpc/server'

import type { ApiContext } from '@/mobile/api/context'

export const { router, procedure } = initTRPC.context<ApiContext>().create({ allowOutsideOfServer: true })
