import { range, uniq } from 'es-toolkit'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { getRemainingSec } from '@/mobile/domain/playback/playback-progress'
import { getNextTickMs } from '@/mobile/domain/playback/reduce-playback'
import { createSteps } from '@/test/support/factories'
import { startPlayback } from '@/test/support/playback'
import { createSeededRandom } from '@/test/support/random'

const steps = createSteps(['a', 10], [null, 5], ['b', 10], [null, 5], ['c', 10])

describe('cues', () => {
  test('each step has a start cue and a cue at 3 s remaining, and the workout a finish cue', () => {
    const playback = startPlayback(steps.slice(0, 3))
    playback.runUntil(Infinity)
    expect(playback.cues).toEqual([
      ['work', 0],
      ['countdown', 7000],
      ['rest', 10_000],
      ['countdown', 12_000],
      ['work', 15_000],
      ['countdown', 22_000],
      ['finish', 25_000],
    ])
  })

  test.each([
    [3, ['work', 'finish']],
    [4, ['work', 'countdown', 'finish']],
  ])('a %i s step plays %j', (durationSec, expectedCues) => {
    const playback = startPlayback(createSteps(['a', durationSec]))
    playback.runUntil(Infinity)
    expect(playback.cues.map(([cue]) => cue)).toEqual(expectedCues)
  })

  test('a per-side step switches at its exact midpoint', () => {
    const playback = startPlayback(createSteps(['side', 15]))
    playback.runUntil(Infinity)
    expect(playback.cues).toContainEqual(['switch_sides', 7500])
  })

  test('the switch cue replaces a countdown cue at the same time', () => {
    const playback = startPlayback(createSteps(['side', 6]))
    playback.runUntil(Infinity)
    expect(playback.cues.map(([cue]) => cue)).toEqual(['work', 'switch_sides', 'finish'])
  })

  test('a late tick moves to the right step and replays no missed cue', () => {
    const playback = startPlayback(steps)
    playback.dispatch({ type: 'tick' }, 18_000)
    expect(playback.state.position).toMatchObject({ stepIndex: 2, stepElapsedMs: 3000 })
    expect(playback.cues).toEqual([['work', 0]])
  })

  test('resuming in the middle of a step plays no cue', () => {
    const playback = startPlayback(steps)
    playback.dispatch({ type: 'pause' }, 100)
    playback.dispatch({ type: 'resume' }, 200)
    expect(playback.cues).toEqual([['work', 0]])
  })
})

describe('get-ready countdown', () => {
  test('it delays the first step', () => {
    const playback = startPlayback(steps, 5)
    playback.runUntil(5000)
    expect(playback.cues).toEqual([
      ['countdown', 2000],
      ['work', 5000],
    ])
  })

  test('it is not active time', () => {
    const playback = startPlayback(steps, 5)
    playback.runUntil(Infinity)
    expect(playback.state.position.activeMs).toBe(40_000)
  })

  test('skipping it starts the first step and counts no skip', () => {
    const playback = startPlayback(steps, 5)
    playback.dispatch({ type: 'skip' }, 1000)
    expect(playback.state.position).toMatchObject({ stepIndex: 0, skippedIndexes: [] })
  })
})

test('a pause freezes the countdown and the active time', () => {
  const playback = startPlayback(steps)
  playback.dispatch({ type: 'pause' }, 4000)
  playback.dispatch({ type: 'resume' }, 24_000)
  expect([getRemainingSec(playback.state), playback.state.position.activeMs]).toEqual([6, 4000])
})

describe('skip', () => {
  test('it jumps over the rest and counts the work step', () => {
    const playback = startPlayback(steps)
    playback.dispatch({ type: 'skip' }, 1000)
    expect(playback.state.position).toMatchObject({ stepIndex: 2, skippedIndexes: [0], completedIndexes: [] })
  })

  test('a skipped rest is not counted', () => {
    const playback = startPlayback(steps)
    playback.dispatch({ type: 'skip' }, 11_000)
    expect(playback.state.position).toMatchObject({ stepIndex: 2, skippedIndexes: [], completedIndexes: [0] })
  })

  test('skipping the last step finishes', () => {
    const playback = startPlayback(steps)
    playback.dispatch({ type: 'skip' }, 31_000)
    expect(playback.state.status).toBe('finished')
  })
})

describe('previous', () => {
  test('it restarts a step after its first 3 s', () => {
    const playback = startPlayback(steps)
    playback.dispatch({ type: 'previous' }, 18_000)
    expect(playback.state.position).toMatchObject({ stepIndex: 2, stepElapsedMs: 0 })
  })

  test('it goes back one work step within the first 3 s', () => {
    const playback = startPlayback(steps)
    playback.dispatch({ type: 'previous' }, 17_999)
    expect(playback.state.position).toMatchObject({ stepIndex: 0, stepElapsedMs: 0 })
  })

  test('it restarts the first step', () => {
    const playback = startPlayback(steps, 5)
    playback.dispatch({ type: 'previous' }, 6000)
    expect(playback.state.position).toMatchObject({ stepIndex: 0, stepElapsedMs: 0 })
  })

  test('a skipped step that is then completed counts as completed only', () => {
    const playback = startPlayback(steps)
    playback.dispatch({ type: 'skip' }, 0)
    playback.dispatch({ type: 'previous' }, 0)
    playback.runUntil(10_000)
    expect(playback.state.position).toMatchObject({ completedIndexes: [0], skippedIndexes: [] })
  })
})

test('an exited workout ignores later events', () => {
  const playback = startPlayback(steps)
  playback.dispatch({ type: 'exit' }, 4000)
  playback.dispatch({ type: 'resume' }, 9000)
  expect(playback.state).toMatchObject({ status: 'exited', position: { activeMs: 4000 } })
})

test('after any events, a finished workout has counted each work step exactly once', () => {
  const events = fc.array(fc.tuple(fc.constantFrom('tick', 'pause', 'resume', 'skip', 'previous'), fc.nat(12_000)))
  fc.assert(
    fc.property(events, timedEvents => {
      const playback = startPlayback(steps, 5)
      let nowMs = 0
      for (const [type, delayMs] of timedEvents) playback.dispatch({ type }, (nowMs += delayMs))
      playback.dispatch({ type: 'resume' }, nowMs)
      playback.runUntil(Infinity)
      const { completedIndexes, skippedIndexes } = playback.state.position
      expect([...completedIndexes, ...skippedIndexes].sort()).toEqual([0, 2, 4])
    }),
    { seed: 1 },
  )
})

describe('a 90-minute workout with late ticks and pauses', () => {
  function simulateWorkout() {
    const random = createSeededRandom(7)
    const entries = range(90).flatMap(index => [
      [index % 3 ? `a${index}` : `side${index}`, 40],
      [null, 20],
    ])
    const playback = startPlayback(createSteps(...entries.slice(0, -1), ['last', 20]))
    const cueKeys = []
    const driftsMs = []
    let nowMs = 0
    let pausedMs = 0
    while (playback.state.status !== 'finished') {
      const cueCount = playback.cues.length
      nowMs = getNextTickMs(playback.state) + Math.floor(random() * (random() < 0.01 ? 70_000 : 40))
      const shouldPause = random() < 0.01
      playback.dispatch({ type: shouldPause ? 'pause' : 'tick' }, nowMs)
      if (playback.state.status !== 'finished') driftsMs.push(playback.state.position.activeMs - (nowMs - pausedMs))
      if (shouldPause) {
        const pauseMs = Math.floor(random() * 120_000)
        pausedMs += pauseMs
        playback.dispatch({ type: 'resume' }, nowMs + pauseMs)
      }
      cueKeys.push(...playback.cues.slice(cueCount).map(([cue]) => `${playback.state.position.stepIndex} ${cue}`))
    }
    return { position: playback.state.position, cueKeys, driftsMs }
  }

  test('it never drifts from the clock', () => {
    const { position, driftsMs } = simulateWorkout()
    expect(uniq(driftsMs)).toEqual([0])
    expect(position.activeMs).toBe(90 * 60_000)
  })

  test('it repeats no cue', () => {
    const { cueKeys } = simulateWorkout()
    expect(cueKeys.length).toBeGreaterThan(200)
    expect(cueKeys).toEqual(uniq(cueKeys))
  })
})
