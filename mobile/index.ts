import 'react-native-get-random-values'

import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { createCueAdapter } from '@/mobile/adapters/cues'
import { createFileTransferAdapter } from '@/mobile/adapters/file-transfer'
import { createHealthAdapter } from '@/mobile/adapters/health'
import { createSpeechAdapter } from '@/mobile/adapters/speech'
import { openSqlConnection } from '@/mobile/adapters/sql-connection'
import { createVideoStorageAdapter } from '@/mobile/adapters/video-storage'
import { createWatchAdapter } from '@/mobile/adapters/watch'
import { App } from '@/mobile/app'
import { getVideoBaseUrl } from '@/mobile/config'
import type { Ports } from '@/mobile/ports/ports'

const ports: Ports = {
  openSqlConnection,
  settingsStorage: AsyncStorage,
  cues: createCueAdapter(),
  speech: createSpeechAdapter(),
  videoBaseUrl: getVideoBaseUrl(),
  videoStorage: createVideoStorageAdapter(),
  fileTransfer: createFileTransferAdapter(),
  health: createHealthAdapter(),
  watch: createWatchAdapter(),
}

registerRootComponent(() => createElement(App, { ports }))
