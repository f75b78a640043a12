import type { CuePort, SpeechPort } from '@/mobile/ports/cues'
import type { FileTransferPort } from '@/mobile/ports/file-transfer'
import type { HealthPort } from '@/mobile/ports/health'
import type { KeyValueStorage } from '@/mobile/ports/key-value-storage'
import type { SqlConnection } from '@/mobile/ports/sql-connection'
import type { VideoStoragePort } from '@/mobile/ports/video-storage'
import type { WatchPort } from '@/mobile/ports/watch'

/** Everything that the app needs from the device. An entry point creates it and passes it to `App`. */
export type Ports = {
  openSqlConnection(): Promise<SqlConnection>
  settingsStorage: KeyValueStorage
  cues: CuePort
  speech: SpeechPort
  videoBaseUrl: string
  videoStorage: VideoStoragePort
  fileTransfer: FileTransferPort
  health: HealthPort
  watch: WatchPort
}
