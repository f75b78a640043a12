import { rm, stat } from 'node:fs/promises'

import { difference } from 'es-toolkit'
import PQueue from 'p-queue'
import { Piscina } from 'piscina'

import { loadFigureModel } from '@/media/renderer/figure/model'
import { getClipPath, getPosterPath, POSTER_MODULE_PATH, writeFileAtomically } from '@/media/renderer/files'
import { loadAnimations } from '@/media/renderer/load-animations'
import { hashAnimation, isUpToDate, type Manifest, readManifest, writeManifest } from '@/media/renderer/output/manifest'
import { createPosterModule } from '@/media/renderer/output/poster-module'
import { writeVideoSizes } from '@/media/renderer/output/video-sizes'

async function formatFileSize(filePath: string): Promise<string> {
  return `${((await stat(filePath)).size / 1000).toFixed(1)} KB`
}

async function removeOrphanedOutput(manifest: Manifest, animationIds: string[]): Promise<void> {
  for (const id of difference([...manifest.keys()], animationIds)) {
    await rm(getClipPath(id), { force: true })
    await rm(getPosterPath(id), { force: true })
    manifest.delete(id)
    console.log(`Removed the clip and poster of ${id}, which has no animation`)
  }
}

/** Renders the selected animations that changed. The manifest is saved after each one, so that a rerun resumes. */
export async function runRenderCommand(selectors: string[], jobCount: number): Promise<void> {
  const animations = await loadAnimations(selectors)
  const manifest = await readManifest()
  if (selectors.length === 0)
    await removeOrphanedOutput(
      manifest,
      animations.map(({ id }) => id),
    )
  const changedAnimations = animations.filter(animation => !isUpToDate(manifest, animation))
  console.log(`Rendering ${changedAnimations.length} of ${animations.length} animations in ${jobCount} jobs`)

  // Fills the cache, so that the workers do not each build the model.
  await loadFigureModel()
  const pool = new Piscina({
    filename: new URL('worker-entry.js', import.meta.url).href,
    minThreads: jobCount,
    maxThreads: jobCount,
  })
  const manifestQueue = new PQueue({ concurrency: 1 })
  let renderedCount = 0
  await Promise.all(
    changedAnimations.map(async animation => {
      const { id } = animation
      await pool.run(animation)
      manifest.set(id, hashAnimation(animation))
      await manifestQueue.add(() => writeManifest(manifest))
      const sizes = `clip ${await formatFileSize(getClipPath(id))}, poster ${await formatFileSize(getPosterPath(id))}`
      console.log(`[${++renderedCount}/${changedAnimations.length}] ${id}: ${sizes}`)
    }),
  )
  await pool.destroy()
  await writeManifest(manifest)
  await writeFileAtomically(POSTER_MODULE_PATH, await createPosterModule([...manifest.keys()]))
  await writeVideoSizes([...manifest.keys()])
}
