import { eq } from 'drizzle-orm'

import type { Queryable } from '@/mobile/db/database'
import { sessions } from '@/mobile/db/schema'
import type { Session } from '@/mobile/domain/session'

/** Does nothing when a session with the same id exists. */
export async function insertSession(db: Queryable, session: Session): Promise<void> {
  await db.insert(sessions).values(session).onConflictDoNothing()
}

export async function selectSession(db: Queryable, sessionId: string): Promise<Session | null> {
  return (await db.select().from(sessions).where(eq(sessions.id, sessionId)).get()) ?? null
}
