import { describe, expect, it } from 'vitest'

import { getNextRevision, resolveWatchSnapshot } from '@/mobile/domain/watch/snapshot'
import { createSnapshot, sampleWorkout } from '@/test/support/watch-workout'

const { position, revision, capturedAtEpochMs: nowEpochMs } = createSnapshot()
const phone = {
  revision,
  state: { steps: sampleWorkout.steps, getReadySec: 5, status: 'running', position, positionAtMs: 0 },
} as const

describe('resolveWatchSnapshot', () => {
  it('takes a higher revision', () => {
    const snapshot = createSnapshot({ revision: revision + 1, status: 'paused' })
    expect(resolveWatchSnapshot(phone, snapshot, nowEpochMs)).toEqual({ status: 'paused', position })
  })

  it('ignores a lower revision', () => {
    const snapshot = createSnapshot({ revision: revision - 1, status: 'paused' })
    expect(resolveWatchSnapshot(phone, snapshot, nowEpochMs)).toBeNull()
  })

  it('lets the watch win a tie', () => {
    expect(resolveWatchSnapshot(phone, createSnapshot({ status: 'paused' }), nowEpochMs)?.status).toBe('paused')
  })

  it('leaves a small drift alone', () => {
    expect(resolveWatchSnapshot(phone, createSnapshot(), nowEpochMs + 500)).toBeNull()
  })

  it('catches up after the phone’s clock has stopped', () => {
    const progress = resolveWatchSnapshot(phone, createSnapshot(), nowEpochMs + 81_000)
    expect(progress?.position).toMatchObject({ stepIndex: 3, stepElapsedMs: 1000, completedIndexes: [0, 2] })
  })

  it('is not rewound by an old heartbeat that arrives late', () => {
    const snapshot = createSnapshot({
      position: { stepIndex: 0, stepElapsedMs: 0, activeMs: 0, completedIndexes: [], skippedIndexes: [] },
      capturedAtEpochMs: nowEpochMs - 70_000,
    })
    expect(resolveWatchSnapshot(phone, snapshot, nowEpochMs)).toBeNull()
  })

  it('takes an end of any revision', () => {
    const snapshot = createSnapshot({ revision: 0, status: 'exited' })
    expect(resolveWatchSnapshot(phone, snapshot, nowEpochMs)?.status).toBe('exited')
  })

  it('keeps what the phone played after the watch exited out of reach', () => {
    const snapshot = createSnapshot({ status: 'exited', position: { ...position, activeMs: 1000 } })
    expect(resolveWatchSnapshot(phone, snapshot, nowEpochMs)).toEqual({ status: 'exited', position })
  })
})

describe('getNextRevision', () => {
  it('follows the wall clock', () => {
    expect(getNextRevision(0, 5000.5)).toBe(5000)
  })

  it('still rises when the wall clock is set back', () => {
    expect(getNextRevision(5000, 1000)).toBe(5001)
  })
})
