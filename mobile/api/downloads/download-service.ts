import type { Database } from '@/mobile/db/database'
import type { Ports } from '@/mobile/ports/ports'

export type DownloadService = object

export async function startDownloadService(dependencies: {
  database: Database
  ports: Ports
}): Promise<DownloadService> {
  return dependencies
}
