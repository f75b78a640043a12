import { existsSync } from 'node:fs'
import { readFile } from 'node:fs/promises'

import { z } from 'zod'

import type { Animation } from '@/media/renderer/authoring/types'
import { getClipPath, getPosterPath, hashContent, MANIFEST_PATH, writeFileAtomically } from '@/media/renderer/files'

/** Maps each id to the hash from which its clip and poster were rendered. */
export type Manifest = Map<string, string>

/** Increment it to render every clip again after a change to the renderer's output. */
const RENDERER_VERSION = 1

export function hashAnimation(animation: Animation): string {
  return hashContent([RENDERER_VERSION, animation])
}

export function isUpToDate(manifest: Manifest, animation: Animation): boolean {
  const { id } = animation
  return manifest.get(id) === hashAnimation(animation) && existsSync(getClipPath(id)) && existsSync(getPosterPath(id))
}

export async function readManifest(): Promise<Manifest> {
  if (!existsSync(MANIFEST_PATH)) return new Map()
  const hashes = z.record(z.string(), z.string()).parse(JSON.parse(await readFile(MANIFEST_PATH, 'utf8')))
  return new Map(Object.entries(hashes))
}

export async function writeManifest(manifest: Manifest): Promise<void> {
  const hashes = Object.fromEntries([...manifest].sort(([first], [second]) => (first < second ? -1 : 1)))
  await writeFileAtomically(MANIFEST_PATH, `${JSON.stringify(hashes, null, 2)}\n`)
}
