// In the browser this installs the `expo` global, which expo-audio and expo-video read as soon as they load.
import 'expo-modules-core'
import 'react-native-get-random-values'
import '@/dev/browser.css'

import { createCueAdapter } from '@/mobile/adapters/cues'
import { openSqlConnection } from '@/mobile/adapters/sql-connection'
import { App } from '@/mobile/app'
import type { Ports } from '@/mobile/ports/ports'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { SimulatorPanel } from '@/dev/simulator/simulator-panel'
import { createDevFileTransfer } from '@/dev/stand-ins/file-transfer'
import { createDevHealth } from '@/dev/stand-ins/health'
import { createDevSpeech } from '@/dev/stand-ins/speech'
import { createDevVideoStorage, getDevVideoBaseUrl } from '@/dev/stand-ins/video-storage'
import { createDevWatch } from '@/dev/stand-ins/watch'

const ports: Ports = {
  openSqlConnection,
  settingsStorage: AsyncStorage,
  cues: createCueAdapter(),
  speech: createDevSpeech(),
  videoBaseUrl: getDevVideoBaseUrl(),
  videoStorage: createDevVideoStorage(),
  fileTransfer: createDevFileTransfer(),
  health: createDevHealth(),
  watch: createDevWatch(),
}

registerRootComponent(() => createElement(SimulatorPanel, null, createElement(App, { ports })))
