import { requireOptionalNativeModule } from 'expo'
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'

import { createWatchAdapter } from '@/mobile/adapters/watch'
import { splitIntoFrames } from '@/mobile/domain/watch/frames'
import { encodeMessage } from '@/mobile/domain/watch/protocol'
import { createSnapshot, createWatchResult, createWatchWorkout, sampleWatchRoutine } from '@/test/support/watch-workout'

vi.mock('expo', () => ({ requireOptionalNativeModule: vi.fn() }))
vi.mock('uuid', () => ({ v4: () => 'id' }))

const workout = createWatchWorkout()
const result = createWatchResult()
const createFrame = message => splitIntoFrames('id', encodeMessage(message))[0]
const createHeartbeat = snapshot => ({ type: 'heartbeat', snapshot, metrics: result.metrics })

function createNativeWatch(inboxFrames: string[] = []) {
  const listeners = []
  const native = {
    isWatchAppInstalled: vi.fn(async () => true),
    launchWatchApp: vi.fn(async () => undefined),
    updateContext: vi.fn(async () => undefined),
    sendFrame: vi.fn(async () => undefined),
    enqueueFrame: vi.fn(async () => undefined),
    listInbox: vi.fn(async () => inboxFrames.map((frame, index) => ({ id: `entry-${index}`, frame }))),
    deleteInboxEntry: vi.fn(async () => undefined),
    addListener: (eventName, listener) => {
      listeners.push({ eventName, listener })
      return { remove: vi.fn() }
    },
  }
  vi.mocked(requireOptionalNativeModule).mockReturnValue(native)
  const emit = (name, event?) => listeners.forEach(({ eventName, listener }) => eventName === name && listener(event))
  const receiveMessage = message => emit('onFrame', { frame: createFrame(message) })
  return { watch: createWatchAdapter(), native, emit, receiveMessage }
}

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

describe('without the native module', () => {
  beforeEach(() => void vi.mocked(requireOptionalNativeModule).mockReturnValue(null))

  it('reports the watch as unavailable', async () => {
    expect(await createWatchAdapter().isAvailable()).toBe(false)
    expect(requireOptionalNativeModule).toHaveBeenCalledWith('WatchConnectivity')
  })

  it('rejects start', async () => {
    await expect(createWatchAdapter().start(workout)).rejects.toThrow('not in this build')
  })
})

describe('start', () => {
  it('launches the watch app, sends the workout and resolves on its heartbeat', async () => {
    const { watch, native, receiveMessage } = createNativeWatch()
    const started = watch.start(workout)
    await vi.advanceTimersByTimeAsync(1000)
    receiveMessage(createHeartbeat(workout.snapshot))

    await expect(started).resolves.toBeUndefined()
    expect(native.launchWatchApp).toHaveBeenCalledOnce()
    expect(native.sendFrame.mock.calls).toEqual([[createFrame({ type: 'workout', workout })]])
  })

  it('resolves when the launch fails but the open watch app answers', async () => {
    const { watch, native, receiveMessage } = createNativeWatch()
    native.launchWatchApp.mockRejectedValue(new Error('Unable to launch watch app'))
    const started = watch.start(workout)
    await vi.advanceTimersByTimeAsync(1000)
    receiveMessage(createHeartbeat(workout.snapshot))
    await expect(started).resolves.toBeUndefined()
  })

  it('rejects without a launch when no watch has the app', async () => {
    const { watch, native } = createNativeWatch()
    native.isWatchAppInstalled.mockResolvedValue(false)
    await expect(watch.start(workout)).rejects.toThrow('No paired watch')
    expect(native.launchWatchApp).not.toHaveBeenCalled()
  })

  it('rejects after 4 seconds of silence', async () => {
    const rejection = expect(createNativeWatch().watch.start(workout)).rejects.toThrow('timed out')
    await vi.advanceTimersByTimeAsync(4000)
    await rejection
  })

  it('does not take the heartbeat of another workout as an answer', async () => {
    const { watch, receiveMessage } = createNativeWatch()
    const rejection = expect(watch.start(workout)).rejects.toThrow('timed out')
    await vi.advanceTimersByTimeAsync(1000)
    receiveMessage(createHeartbeat(createSnapshot({ workoutId: 'other' })))
    await vi.advanceTimersByTimeAsync(3000)
    await rejection
  })
})

describe('sending', () => {
  it('puts the routine in the application context', () => {
    const { watch, native } = createNativeWatch()
    watch.setRoutine(sampleWatchRoutine)
    expect(native.updateContext.mock.calls).toEqual([[encodeMessage({ type: 'routine', routine: sampleWatchRoutine })]])
  })

  it('sends a pause live only', () => {
    const { watch, native } = createNativeWatch()
    const snapshot = createSnapshot({ status: 'paused' })
    watch.update(snapshot)
    expect(native.sendFrame.mock.calls).toEqual([[createFrame({ type: 'snapshot', snapshot })]])
    expect(native.enqueueFrame).not.toHaveBeenCalled()
  })

  it('also enqueues an end', () => {
    const { watch, native } = createNativeWatch()
    const snapshot = createSnapshot({ status: 'exited' })
    watch.update(snapshot)
    expect(native.enqueueFrame.mock.calls).toEqual([[createFrame({ type: 'snapshot', snapshot })]])
  })
})

describe('results', () => {
  const resultFrame = createFrame({ type: 'result', result })

  async function drainInbox(frames: string[], storeResult = vi.fn(async () => undefined)) {
    const nativeWatch = createNativeWatch(frames)
    nativeWatch.watch.onResult(storeResult)
    await vi.runAllTimersAsync()
    return { ...nativeWatch, storeResult }
  }

  it('stores a result that arrived before the launch, and then deletes it', async () => {
    const { native, storeResult } = await drainInbox([resultFrame])
    expect(storeResult.mock.calls).toEqual([[result]])
    expect(native.deleteInboxEntry.mock.calls).toEqual([['entry-0']])
  })

  it('stores a result that arrives live', async () => {
    const { receiveMessage, storeResult } = await drainInbox([])
    receiveMessage({ type: 'result', result })
    expect(storeResult.mock.calls).toEqual([[result]])
  })

  it('keeps a result that could not be stored', async () => {
    const { native } = await drainInbox([resultFrame], vi.fn().mockRejectedValue(new Error('disk full')))
    expect(native.deleteInboxEntry).not.toHaveBeenCalled()
  })

  it('waits for the last frame of a result', async () => {
    const text = encodeMessage({ type: 'result', result })
    const frames = [`id 1 2\n${text.slice(100)}`]
    const { native, emit, storeResult } = await drainInbox(frames)
    expect(native.deleteInboxEntry).not.toHaveBeenCalled()

    frames.push(`id 0 2\n${text.slice(0, 100)}`)
    emit('onInboxChange')
    await vi.runAllTimersAsync()
    expect(storeResult.mock.calls).toEqual([[result]])
  })

  it('keeps a message of a later version for after the update', async () => {
    const { native } = await drainInbox(['id 0 1\n{"version":2,"type":"result"}'])
    expect(native.deleteInboxEntry).not.toHaveBeenCalled()
  })

  it('deletes a malformed message', async () => {
    const { native, storeResult } = await drainInbox(['id 0 1\n{'])
    expect(storeResult).not.toHaveBeenCalled()
    expect(native.deleteInboxEntry.mock.calls).toEqual([['entry-0']])
  })
})
