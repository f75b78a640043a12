import type { WatchTransport } from '@/mobile/adapters/watch-transport'
import { createFrameAssembler, splitIntoFrames } from '@/mobile/domain/watch/frames'
import { decodeMessage, encodeMessage, type WatchMessage } from '@/mobile/domain/watch/protocol'
import { match } from 'ts-pattern'
import { v4 as createId } from 'uuid'

import type { Packet, SimulatedWatchStore, WatchConnection } from '@/dev/stand-ins/simulated-watch/state'
import { createWatchApp, type WatchApp } from '@/dev/stand-ins/simulated-watch/watch-app'

const TICK_INTERVAL_MS = 1000

type FrameListener = (event: { frame: string }) => void

export type SimulatedWatch = {
  /** Takes the place of the native module, so the app's own client and protocol code run against it. */
  transport: WatchTransport
  app: WatchApp
  setConnection(connection: WatchConnection): void
}

export function createSimulatedWatch(store: SimulatedWatchStore): SimulatedWatch {
  const listeners = { onFrame: new Set<FrameListener>(), onInboxChange: new Set<FrameListener>() }
  const addWatchFrame = createFrameAssembler()
  const listFrames = (message: WatchMessage): string[] => splitIntoFrames(createId(), encodeMessage(message))
  const app = createWatchApp(store, {
    send: message => listFrames(message).forEach(text => sendPacket({ route: 'to_phone', text })),
    enqueue: message => listFrames(message).forEach(text => enqueuePacket({ route: 'to_inbox', text })),
  })

  function receiveOnWatch(text: string | undefined): void {
    const decoded = text === undefined ? null : decodeMessage(text)
    if (decoded?.ok) app.receive(decoded.message)
  }

  function deliverPacket({ route, text }: Packet): void {
    match(route)
      .with('context', () => receiveOnWatch(text))
      .with('to_watch', () => receiveOnWatch(addWatchFrame(text)?.text))
      .with('to_phone', () => listeners.onFrame.forEach(listener => listener({ frame: text })))
      .with('to_inbox', () => {
        store.setState(({ phoneInbox }) => ({ phoneInbox: [...phoneInbox, { id: createId(), frame: text }] }))
        listeners.onInboxChange.forEach(listener => listener({ frame: text }))
      })
      .exhaustive()
  }

  /** Delivery is asynchronous, as it is between the devices. Only the latest pending context is kept. */
  function enqueuePacket(packet: Packet): void {
    const { connection, pendingPackets } = store.getState()
    if (connection === 'reachable') return void Promise.resolve(packet).then(deliverPacket)

    const keptPackets = pendingPackets.filter(({ route }) => route !== 'context' || packet.route !== 'context')
    store.setState({ pendingPackets: [...keptPackets, packet] })
  }

  function sendPacket(packet: Packet): void {
    const { connection } = store.getState()
    if (connection === 'reachable' || connection === 'silent') enqueuePacket(packet)
  }

  function setConnection(connection: WatchConnection): void {
    if (connection !== 'reachable') return store.setState({ connection })

    const { pendingPackets } = store.getState()
    store.setState({ connection, pendingPackets: [] })
    pendingPackets.forEach(enqueuePacket)
    app.requestWorkout()
  }

  let tickInterval: ReturnType<typeof setInterval> | undefined
  store.subscribe(({ screen }, previous) => {
    if (screen.name === previous.screen.name) return
    clearInterval(tickInterval)
    if (screen.name === 'playing') tickInterval = setInterval(() => app.control('tick'), TICK_INTERVAL_MS)
  })

  const transport: WatchTransport = {
    isWatchAppInstalled: async () => store.getState().connection !== 'absent',
    launchWatchApp: async () => app.requestWorkout(),
    updateContext: async text => enqueuePacket({ route: 'context', text }),
    sendFrame: async text => sendPacket({ route: 'to_watch', text }),
    async enqueueFrame(text) {
      if (store.getState().connection !== 'absent') enqueuePacket({ route: 'to_watch', text })
    },
    listInbox: async () => store.getState().phoneInbox,
    async deleteInboxEntry(entryId) {
      store.setState(({ phoneInbox }) => ({ phoneInbox: phoneInbox.filter(entry => entry.id !== entryId) }))
    },
    addListener(eventName: keyof typeof listeners, listener: FrameListener) {
      listeners[eventName].add(listener)
      return { remove: () => listeners[eventName].delete(listener) }
    },
  }
  return { transport, app, setConnection }
}
