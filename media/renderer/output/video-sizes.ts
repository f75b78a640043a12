import { statSync } from 'node:fs'

import { getClipPath, VIDEO_SIZES_PATH, writeFileAtomically } from '@/media/renderer/files'

/** Writes the size in bytes of each clip, so that the app knows the size of a download while offline. */
export async function writeVideoSizes(ids: string[]): Promise<void> {
  const sizes = Object.fromEntries([...ids].sort().map(id => [id, statSync(getClipPath(id)).size]))
  await writeFileAtomically(VIDEO_SIZES_PATH, `${JSON.stringify(sizes, null, 2)}\n`)
}
