import { expect, vi } from 'vitest'

import { selectVideoDownloads } from '@/mobile/db/video-download.dao'
import { createTestApi } from '@/test/support/test-api'
import type { TestPorts } from '@/test/support/test-ports'

/** `createTestApi` with shortcuts for the downloads router. */
export async function createDownloadsApi(existingPorts?: TestPorts) {
  const { api, database, ports } = await createTestApi(existingPorts)
  const { downloads } = api
  const storage = ports.videoStorage
  const readRows = () => database.read(selectVideoDownloads)

  return {
    downloads,
    ports,
    storage,
    readRows,

    /** Resolves with the summary once no stored row is downloading. */
    async download(exerciseIds: string[]) {
      await downloads.start({ exerciseIds })
      await vi.waitUntil(async () => (await readRows()).every(row => row.status !== 'downloading'), {
        interval: 5,
        timeout: 30_000,
      })
      return downloads.getSummary({ exerciseIds })
    },

    /** Resolves once the first download has stopped halfway. */
    async startStalledDownload(exerciseIds: string[]) {
      storage.state.fault = 'stall'
      await downloads.start({ exerciseIds })
      await vi.waitFor(() => expect(storage.stalledDownloads.size).toBeGreaterThan(0), { interval: 5 })
    },
  }
}
