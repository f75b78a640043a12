export type FileTransferPort = object
