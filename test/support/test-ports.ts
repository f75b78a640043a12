import type { Cue } from '@/mobile/domain/playback/cues'
import type { Ports } from '@/mobile/ports/ports'
import { createFakeFileTransfer } from '@/test/support/fake-file-transfer'
import { createFakeHealth } from '@/test/support/fake-health'
import { createFakeVideoStorage } from '@/test/support/fake-video-storage'
import { createFakeWatch } from '@/test/support/fake-watch'
import { createSqlJsConnection, createSqlJsDatabase } from '@/test/support/sql-js-connection'

function createFakeCues() {
  const tones: Cue[] = []
  const haptics: Cue[] = []
  const audioConfigurations: { playInSilentMode: boolean }[] = []
  return {
    tones,
    haptics,
    audioConfigurations,
    configureAudio: async (options: { playInSilentMode: boolean }) => void audioConfigurations.push(options),
    playTone: (cue: Cue) => void tones.push(cue),
    playHaptic: (cue: Cue) => void haptics.push(cue),
  }
}

function createFakeSpeech() {
  const utterances: string[] = []
  return { utterances, speak: (text: string) => void utterances.push(text), stop: () => undefined }
}

function createMemoryStorage() {
  const items = new Map<string, string>()
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
  }
}

/** The ports of one device. Starting the app again with the same ports simulates a restart. */
export async function createTestPorts(databaseBytes?: Uint8Array) {
  const sqlite = await createSqlJsDatabase(databaseBytes)
  const ports = {
    openSqlConnection: async () => createSqlJsConnection(sqlite),
    settingsStorage: createMemoryStorage(),
    cues: createFakeCues(),
    speech: createFakeSpeech(),
    videoBaseUrl: 'https://videos.example',
    videoStorage: createFakeVideoStorage(),
    fileTransfer: createFakeFileTransfer(),
    health: createFakeHealth(),
    watch: createFakeWatch(),
  } satisfies Ports
  return { ...ports, sqlite }
}

export type TestPorts = Awaited<ReturnType<typeof createTestPorts>>
