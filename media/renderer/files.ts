import { createHash, randomUUID } from 'node:crypto'
import { mkdir, rename, writeFile } from 'node:fs/promises'
import path from 'node:path'

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..')

export const ANIMATION_DIRECTORY = path.join(ROOT_DIRECTORY, 'media/animations')
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/media')
export const MANIFEST_PATH = path.join(ROOT_DIRECTORY, 'media/manifest.json')
export const POSTER_MODULE_PATH = path.join(ROOT_DIRECTORY, 'mobile/catalog/posters.ts')
export const VIDEO_SIZES_PATH = path.join(ROOT_DIRECTORY, 'mobile/catalog/video-sizes.json')

export function getClipPath(id: string): string {
  return path.join(ROOT_DIRECTORY, 'media/videos', `${id}.mp4`)
}

export function getPosterPath(id: string): string {
  return path.join(ROOT_DIRECTORY, 'assets/posters', `${id}.webp`)
}

export function hashContent(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex').slice(0, 16)
}

/** Has `write` create a temporary file, then renames it, so that an interruption leaves no partial `filePath`. */
export async function createFileAtomically(
  filePath: string,
  write: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true })
  await mkdir(path.dirname(filePath), { recursive: true })
  const temporaryPath = path.join(CACHE_DIRECTORY, `${randomUUID()}${path.extname(filePath)}`)
  await write(temporaryPath)
  await rename(temporaryPath, filePath)
}

export async function writeFileAtomically(filePath: string, content: string | Uint8Array): Promise<void> {
  await createFileAtomically(filePath, temporaryPath => writeFile(temporaryPath, content))
}
