import { readFileSync } from 'node:fs'

import { describe, expect, it } from 'vitest'

import { createInitialPosition, createPlaybackState } from '@/mobile/domain/playback/playback-state'
import { reducePlayback } from '@/mobile/domain/playback/reduce-playback'
import { createFrameAssembler, splitIntoFrames } from '@/mobile/domain/watch/frames'
import { decodeMessage, encodeMessage } from '@/mobile/domain/watch/protocol'
import { restoreActiveWorkout } from '@/mobile/domain/watch/watch-result'
import {
  createSnapshot,
  createWatchResult,
  createWatchWorkout,
  sampleWatchRoutine,
  watchExercises,
} from '@/test/support/watch-workout'

// The Swift tests in targets/watch-core-tests read the same fixtures.
function readFixture(name: string) {
  return readFileSync(`test/fixtures/watch/${name}.json`, 'utf8')
}

describe('messages', () => {
  const messagesByFixture = {
    routine: { type: 'routine', routine: sampleWatchRoutine },
    request: { type: 'request' },
    workout: { type: 'workout', workout: createWatchWorkout() },
    snapshot: { type: 'snapshot', snapshot: createSnapshot() },
    heartbeat: { type: 'heartbeat', snapshot: createSnapshot(), metrics: createWatchResult().metrics },
    result: { type: 'result', result: createWatchResult() },
  } as const

  it.each(Object.entries(messagesByFixture))('encodes the %s fixture', (name, message) => {
    expect(JSON.parse(encodeMessage(message))).toEqual(JSON.parse(readFixture(`messages/${name}`)))
  })

  it.each(Object.entries(messagesByFixture))('decodes the %s fixture', (name, message) => {
    expect(decodeMessage(readFixture(`messages/${name}`))).toEqual({ ok: true, message })
  })

  it('decodes an omitted measurement as null', () => {
    expect(decodeMessage(readFixture('messages/heartbeat-unmeasured'))).toMatchObject({
      message: { metrics: { heartRate: null, avgHr: null, kcal: null } },
    })
  })

  it('rejects another protocol version', () => {
    expect(decodeMessage('{"version":2,"type":"request"}')).toEqual({ ok: false, reason: 'unsupported_version' })
  })

  it.each(['', 'null', '{"type":"request"}', '{"version":1,"type":"snapshot"}'])('rejects %j as malformed', text => {
    expect(decodeMessage(text)).toEqual({ ok: false, reason: 'malformed' })
  })
})

describe('frames', () => {
  const { messageId, text, frames } = JSON.parse(readFixture('frames'))

  it('assembles frames that arrive out of order', () => {
    expect(frames.map(createFrameAssembler())).toEqual([null, null, { messageId, text }])
  })

  it('does not count a repeated frame twice', () => {
    expect([frames[0], frames[0], frames[1]].map(createFrameAssembler())).toEqual([null, null, null])
  })

  it('ignores text without a header', () => {
    expect(createFrameAssembler()('{"version":1}')).toBeNull()
  })

  it('never splits a surrogate pair', () => {
    const parts = splitIntoFrames('id', `a${'🏋'.repeat(30_000)}`)
    expect(parts.map(part => Buffer.from(part).toString())).toEqual(parts)
  })
})

describe('the timeline that the watch implements', () => {
  it.each(JSON.parse(readFixture('timeline')))('$name', ({ events, ...expected }) => {
    const workout = createWatchWorkout({ position: createInitialPosition(sampleWatchRoutine.getReadySec) })
    let state = createPlaybackState(restoreActiveWorkout(workout, watchExercises))
    const cues = []
    for (const [type, nowMs] of events) {
      const result = reducePlayback(state, { type }, nowMs)
      state = result.state
      cues.push(...result.cues)
    }
    expect({ name: expected.name, cues, status: state.status, position: state.position }).toEqual(expected)
  })
})
