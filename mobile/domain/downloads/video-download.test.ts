import { describe, expect, it } from 'vitest'

import {
  createDownload,
  summarizeDownloads,
  toFailedDownload,
  toReadyDownload,
  type VideoDownload,
} from '@/mobile/domain/downloads/video-download'

const squat = { exerciseId: 'squat', videoKey: 'squat', expectedBytes: 100 }
const plank = { exerciseId: 'plank', videoKey: 'plank', expectedBytes: 200 }
const readySquat = toReadyDownload(createDownload(squat), 150)

function createSummary(...downloads: VideoDownload[]) {
  return summarizeDownloads([squat, plank], new Map(downloads.map(download => [download.exerciseId, download])))
}

describe('summarizeDownloads', () => {
  it('knows the size before anything is downloaded', () => {
    expect(createSummary()).toMatchObject({ status: 'none', remainingBytes: 300 })
  })

  it('counts the actual size of a ready clip and the expected size of the rest', () => {
    expect(createSummary(readySquat)).toMatchObject({ readyCount: 1, readyBytes: 150, remainingBytes: 200 })
  })

  it('averages progress over all clips', () => {
    const summary = createSummary(readySquat, { ...createDownload(plank), progress: 0.5 })
    expect(summary).toMatchObject({ status: 'downloading', progress: 0.75 })
  })

  it('is failed when every remaining clip failed', () => {
    const summary = createSummary(readySquat, toFailedDownload(createDownload(plank), 'network'))
    expect(summary).toMatchObject({ status: 'failed', failureReason: 'network' })
  })

  it('is not failed while a clip was never requested', () => {
    expect(createSummary(toFailedDownload(createDownload(plank), 'network')).status).toBe('none')
  })

  it('reports low storage before any other reason', () => {
    const summary = createSummary(
      toFailedDownload(createDownload(squat), 'http_error'),
      toFailedDownload(createDownload(plank), 'low_storage'),
    )
    expect(summary).toMatchObject({ failureReason: 'low_storage' })
  })
})
