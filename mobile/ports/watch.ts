export type WatchPort = object
