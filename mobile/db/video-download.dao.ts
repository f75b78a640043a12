import { inArray } from 'drizzle-orm'
import { z } from 'zod'

import type { Queryable } from '@/mobile/db/database'
import { videoDownloads } from '@/mobile/db/schema'
import { FAILURE_REASONS, type VideoDownload } from '@/mobile/domain/downloads/video-download'

const failureReasonSchema = z.enum(FAILURE_REASONS).nullable()

export async function selectVideoDownloads(db: Queryable): Promise<VideoDownload[]> {
  const rows = await db.select().from(videoDownloads)
  return rows.map(row => ({ ...row, failureReason: failureReasonSchema.parse(row.failureReason) }))
}

export async function replaceVideoDownloads(db: Queryable, downloads: VideoDownload[]): Promise<void> {
  await deleteVideoDownloads(
    db,
    downloads.map(download => download.exerciseId),
  )
  await db.insert(videoDownloads).values(downloads)
}

export async function deleteVideoDownloads(db: Queryable, exerciseIds: string[]): Promise<void> {
  await db.delete(videoDownloads).where(inArray(videoDownloads.exerciseId, exerciseIds))
}
