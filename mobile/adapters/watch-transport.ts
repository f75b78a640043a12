export type Subscription = { remove(): void }

export type InboxEntry = { id: string; frame: string }

/** The native module in modules/watch-connectivity. It moves text and knows nothing of the protocol. */
export type WatchTransport = {
  isWatchAppInstalled(): Promise<boolean>
  launchWatchApp(): Promise<void>
  /** Replaces the application context, which the watch receives whenever it is next in range. */
  updateContext(text: string): Promise<void>
  /** Drops `frame` when the watch app is not reachable. */
  sendFrame(frame: string): Promise<void>
  /** Delivers `frame` whenever the watch is next in range. */
  enqueueFrame(frame: string): Promise<void>
  /** The frames that the watch has enqueued, in any order. They outlive the process until they are deleted. */
  listInbox(): Promise<InboxEntry[]>
  deleteInboxEntry(entryId: string): Promise<void>
  addListener(eventName: 'onFrame', listener: (event: { frame: string }) => void): Subscription
  addListener(eventName: 'onInboxChange', listener: () => void): Subscription
}
