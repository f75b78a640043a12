import { createTestApi } from '@/test/support/test-api'
import type { TestPorts } from '@/test/support/test-ports'

/** `createTestApi` with shortcuts for files. */
export async function createFileApi(existingPorts?: TestPorts) {
  const { api, ports } = await createTestApi(existingPorts)
  return {
    api,
    ports,
    importText(text: string) {
      ports.fileTransfer.queueText(text)
      return api.files.importFile()
    },
    /** Everything that an import can change. */
    async readBackup() {
      await api.files.exportBackup()
      return JSON.parse(ports.fileTransfer.getLastSharedText())
    },
  }
}
