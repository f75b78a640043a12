import { appRouter } from '@/mobile/api/app-router'
import { createApiContext } from '@/mobile/api/context'
import { createTestPorts, type TestPorts } from '@/test/support/test-ports'

/** Starts the API on real SQLite. Pass the `ports` of an earlier call to simulate a restart. */
export async function createTestApi(existingPorts?: TestPorts) {
  const ports = existingPorts ?? (await createTestPorts())
  const context = await createApiContext(ports)
  return { api: appRouter.createCaller(context), database: context.database, ports }
}

/** Makes every write to `table` fail, as on a full disk. Returns the function that ends the fault. */
export function failWrites(ports: TestPorts, table: string): () => void {
  const operations = ['INSERT', 'UPDATE', 'DELETE']
  for (const operation of operations) {
    ports.sqlite.exec(
      `CREATE TRIGGER fail_${operation}_${table} BEFORE ${operation} ON ${table} BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
    )
  }
  return () => operations.forEach(operation => ports.sqlite.exec(`DROP TRIGGER fail_${operation}_${table}`))
}
