import { desc, eq, getTableColumns, gte } from 'drizzle-orm'
import { omit } from 'es-toolkit'

import type { Queryable } from '@/mobile/db/database'
import { insertMissingRows } from '@/mobile/db/insert-missing-rows'
import { NEWEST_ROW_FIRST, type Page, selectPage } from '@/mobile/db/page'
import { sessions } from '@/mobile/db/schema'
import type { SessionActivity } from '@/mobile/domain/history/activity'
import type { SessionSummary } from '@/mobile/domain/history/session-list'
import type { Session } from '@/mobile/domain/session'

export async function upsertSession(db: Queryable, session: Session): Promise<void> {
  await db.insert(sessions).values(session).onConflictDoUpdate({ target: sessions.id, set: session })
}

export async function markSessionHealthSaved(db: Queryable, sessionId: string): Promise<void> {
  await db.update(sessions).set({ healthSaved: true }).where(eq(sessions.id, sessionId))
}

export async function selectSession(db: Queryable, sessionId: string): Promise<Session | null> {
  return (await db.select().from(sessions).where(eq(sessions.id, sessionId)).get()) ?? null
}

export function selectSessions(db: Queryable): Promise<Session[]> {
  return db.select().from(sessions)
}

/** Newest first. */
export function selectSessionPage(db: Queryable, offset: number): Promise<Page<SessionSummary>> {
  const query = db
    .select(omit(getTableColumns(sessions), ['settings', 'steps']))
    .from(sessions)
    .orderBy(desc(sessions.startedAt), NEWEST_ROW_FIRST)
  return selectPage(offset, limit => query.limit(limit).offset(offset))
}

/** `since` is an inclusive UTC timestamp. */
export function selectSessionActivity(db: Queryable, since: string): Promise<SessionActivity[]> {
  return db
    .select({ startedAt: sessions.startedAt, activeSec: sessions.activeSec })
    .from(sessions)
    .where(gte(sessions.startedAt, since))
}

/** Skips each session whose id exists. Returns the number inserted. */
export function insertMissingSessions(db: Queryable, rows: readonly Session[]): Promise<number> {
  return insertMissingRows(db, sessions, rows)
}

export async function deleteSession(db: Queryable, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId))
}
