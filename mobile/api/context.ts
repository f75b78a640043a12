import { type DownloadService, startDownloadService } from '@/mobile/api/downloads/download-service'
import { builtInExercises } from '@/mobile/catalog'
import { type Database, openDatabase } from '@/mobile/db/database'
import { syncCatalog } from '@/mobile/db/exercise.dao'
import { NewerDatabaseError } from '@/mobile/db/migrate'
import type { Ports } from '@/mobile/ports/ports'

export type ApiContext = {
  database: Database
  ports: Ports
  downloads: DownloadService
}

/** Opens and migrates the database. On failure it closes the connection, so the call can be retried. */
export async function createApiContext(ports: Ports): Promise<ApiContext> {
  const connection = await ports.openSqlConnection()
  try {
    const database = await openDatabase(connection)
    await database.write(db => syncCatalog(db, builtInExercises))
    return { database, ports, downloads: await startDownloadService({ database, ports }) }
  } catch (error) {
    await connection.close()
    throw error
  }
}

export function isNewerDatabaseError(error: unknown): boolean {
  return error instanceof NewerDatabaseError
}
