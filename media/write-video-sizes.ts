import { readdirSync, statSync, writeFileSync } from 'node:fs'
import path from 'node:path'

const VIDEO_DIRECTORY = new URL('videos/', import.meta.url)
const OUTPUT_FILE = new URL('../mobile/catalog/video-sizes.json', import.meta.url)

/** Writes the size in bytes of each clip, by videoKey, so that the app knows the size of a download while offline. */
export function writeVideoSizes(): void {
  const entries = readdirSync(VIDEO_DIRECTORY)
    .filter(fileName => fileName.endsWith('.mp4'))
    .sort()
    .map(fileName => [path.basename(fileName, '.mp4'), statSync(new URL(fileName, VIDEO_DIRECTORY)).size])
  writeFileSync(OUTPUT_FILE, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`)
}
