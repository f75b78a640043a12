import { eq } from 'drizzle-orm'

import type { Queryable } from '@/mobile/db/database'
import { sessions } from '@/mobile/db/schema'

export async function markSessionHealthSaved(db: Queryable, sessionId: string): Promise<void> {
  await db.update(sessions).set({ healthSaved: true }).where(eq(sessions.id, sessionId))
}
