import { readdir, readFile } from 'node:fs/promises'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

import { partition } from 'es-toolkit'

import type { Animation } from '@/media/renderer/authoring/types'
import { ANIMATION_DIRECTORY } from '@/media/renderer/files'

async function listAnimationFiles(directory: string): Promise<string[]> {
  const names = await readdir(directory, { recursive: true })
  return names
    .filter(name => name.endsWith('.ts') && !name.endsWith('.test.ts'))
    .sort()
    .map(name => path.join(directory, name))
}

/** A file without an `animations` export holds shared poses. */
async function importAnimations(filePaths: string[]): Promise<Animation[]> {
  const modules: { animations?: Animation[] }[] = await Promise.all(
    filePaths.map(filePath => import(pathToFileURL(filePath).href)),
  )
  return modules.flatMap(({ animations = [] }) => animations)
}

/** Imports only the files that mention one of `ids`, so that an error in another file has no effect. */
async function findAnimations(ids: string[]): Promise<Animation[]> {
  const filePaths: string[] = []
  for (const filePath of await listAnimationFiles(ANIMATION_DIRECTORY)) {
    const source = await readFile(filePath, 'utf8')
    if (ids.some(id => source.includes(`'${id}'`))) filePaths.push(filePath)
  }
  const animations = await importAnimations(filePaths)
  return ids.map(id => {
    const animation = animations.find(candidate => candidate.id === id)
    if (!animation) throw new Error(`No file in ${ANIMATION_DIRECTORY} exports an animation with the id '${id}'`)
    return animation
  })
}

/** Each selector is an id, or the path of an animation file or directory. No selectors select every animation. */
export async function loadAnimations(selectors: string[] = []): Promise<Animation[]> {
  const [paths, ids] = partition(selectors.length > 0 ? selectors : [ANIMATION_DIRECTORY], selector =>
    /[./\\]/.test(selector),
  )
  const filePaths = await Promise.all(
    paths.map(name => (name.endsWith('.ts') ? [path.resolve(name)] : listAnimationFiles(path.resolve(name)))),
  )
  return [...(await importAnimations(filePaths.flat())), ...(await findAnimations(ids))]
}
