import { Mutex } from 'async-mutex'
import { noop, withTimeout } from 'es-toolkit'
import { v4 as createId } from 'uuid'

import type { Subscription, WatchTransport } from '@/mobile/adapters/watch-transport'
import { isTerminalStatus } from '@/mobile/domain/playback/playback-state'
import { createFrameAssembler, getFrameMessageId, splitIntoFrames } from '@/mobile/domain/watch/frames'
import {
  decodeMessage,
  encodeMessage,
  type WatchMessage,
  type WatchResult,
  type WatchWorkout,
} from '@/mobile/domain/watch/protocol'
import type { WatchPort } from '@/mobile/ports/watch'

const START_TIMEOUT_MS = 4000

type MessageListener = (message: WatchMessage) => void
type StoreResult = (result: WatchResult) => Promise<unknown>

function listFrames(message: WatchMessage): string[] {
  return splitIntoFrames(createId(), encodeMessage(message))
}

function onLiveMessage(transport: WatchTransport, listener: MessageListener): Subscription {
  const addFrame = createFrameAssembler()
  return transport.addListener('onFrame', ({ frame }) => {
    const assembled = addFrame(frame)
    const decoded = assembled && decodeMessage(assembled.text)
    if (decoded?.ok) listener(decoded.message)
  })
}

/** Speaks the protocol of docs/watch.md over `transport`. */
export function createWatchClient(transport: WatchTransport): WatchPort {
  const listeners = new Set<MessageListener>()
  const inboxMutex = new Mutex()

  function onMessage(listener: MessageListener): () => void {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  function emitMessage(message: WatchMessage): void {
    listeners.forEach(listener => listener(message))
  }

  function sendMessage(message: WatchMessage): void {
    listFrames(message).forEach(frame => void transport.sendFrame(frame))
  }

  async function start(workout: WatchWorkout): Promise<void> {
    if (!(await transport.isWatchAppInstalled())) throw new Error('No paired watch has the app.')

    let unsubscribe = noop
    const acknowledgement = new Promise<void>(resolve => {
      unsubscribe = onMessage(message => {
        if (message.type === 'heartbeat' && message.snapshot.workoutId === workout.snapshot.workoutId) resolve()
      })
    })
    // An open watch app receives the message although the launch fails, and a launched one requests it again.
    transport.launchWatchApp().catch(noop)
    sendMessage({ type: 'workout', workout })
    await withTimeout(() => acknowledgement, START_TIMEOUT_MS).finally(unsubscribe)
  }

  /** Keeps a message that is incomplete, that `storeResult` rejects, or that a later version of the app can read. */
  async function drainInbox(storeResult: StoreResult): Promise<void> {
    const entries = await transport.listInbox()
    const addFrame = createFrameAssembler()

    async function consumeMessage(messageId: string, text: string): Promise<void> {
      const decoded = decodeMessage(text)
      if (!decoded.ok && decoded.reason === 'unsupported_version') return
      if (decoded.ok && decoded.message.type === 'result') {
        emitMessage(decoded.message)
        await storeResult(decoded.message.result)
      }
      const messageEntries = entries.filter(entry => getFrameMessageId(entry.frame) === messageId)
      await Promise.all(messageEntries.map(entry => transport.deleteInboxEntry(entry.id)))
    }

    const messages = entries.flatMap(entry => addFrame(entry.frame) ?? [])
    await Promise.allSettled(messages.map(({ messageId, text }) => consumeMessage(messageId, text)))
  }

  function onResult(storeResult: StoreResult): () => void {
    // After a failure, here or below, the result is still in the inbox or on its way there.
    const scheduleDrain = (): void => void inboxMutex.runExclusive(() => drainInbox(storeResult)).catch(noop)
    const inboxSubscription = transport.addListener('onInboxChange', scheduleDrain)
    const frameSubscription = onLiveMessage(transport, message => {
      if (message.type === 'result') storeResult(message.result).catch(noop)
    })
    scheduleDrain()
    return () => {
      inboxSubscription.remove()
      frameSubscription.remove()
    }
  }

  onLiveMessage(transport, emitMessage)

  return {
    isAvailable: () => transport.isWatchAppInstalled(),
    setRoutine(routine) {
      // After a failure the watch keeps, and shows the title of, its previous routine.
      transport.updateContext(encodeMessage({ type: 'routine', routine })).catch(noop)
    },
    start,
    update(snapshot) {
      const message: WatchMessage = { type: 'snapshot', snapshot }
      sendMessage(message)
      if (isTerminalStatus(snapshot.status)) listFrames(message).forEach(frame => void transport.enqueueFrame(frame))
    },
    sendWorkout: workout => sendMessage({ type: 'workout', workout }),
    requestWorkout: () => sendMessage({ type: 'request' }),
    onMessage,
    onResult,
  }
}
