export type VideoStoragePort = object
