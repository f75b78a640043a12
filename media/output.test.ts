import { readdirSync, readFileSync, statSync } from 'node:fs'

import { sum, uniq } from 'es-toolkit'
import { expect, test } from 'vitest'

import { getClipPath, getPosterPath, hashContent } from '@/media/renderer/files'
import { loadAnimations } from '@/media/renderer/load-animations'
import { isUpToDate, readManifest } from '@/media/renderer/output/manifest'
import { builtInExercises } from '@/mobile/catalog'
import { posters } from '@/mobile/catalog/posters'
import videoSizes from '@/mobile/catalog/video-sizes.json'

const videoKeys = builtInExercises.map(exercise => exercise.videoKey).sort()
const getByteCount = path => statSync(path).size

test('the clips are those of the catalog entries', () => {
  expect(readdirSync('media/videos').sort()).toEqual(videoKeys.map(key => `${key}.mp4`).sort())
})

test('the bundled posters are those of the catalog entries', () => {
  expect(Object.keys(posters).sort()).toEqual(videoKeys)
})

test('each clip was rendered from the current animation', async () => {
  const manifest = await readManifest()
  const staleAnimations = (await loadAnimations()).filter(animation => !isUpToDate(manifest, animation))
  expect(staleAnimations.map(({ id }) => id)).toEqual([])
})

test('the size table has the size of each clip', () => {
  expect(videoSizes).toEqual(Object.fromEntries(videoKeys.map(key => [key, getByteCount(getClipPath(key))])))
})

test('no two entries have the same clip', () => {
  const hashes = videoKeys.map(key => hashContent(readFileSync(getClipPath(key), 'base64')))
  expect(uniq(hashes)).toHaveLength(videoKeys.length)
})

test('each clip has its index before its data, so that it starts to stream at once', () => {
  const lateIndexKeys = videoKeys.filter(key => {
    const clip = readFileSync(getClipPath(key))
    return clip.indexOf('moov') > clip.indexOf('mdat')
  })
  expect(lateIndexKeys).toEqual([])
})

test('the clips take at most 35 MB', () => {
  expect(sum(videoKeys.map(key => getByteCount(getClipPath(key))))).toBeLessThanOrEqual(35e6)
})

test('the posters take at most 3 MB', () => {
  expect(sum(videoKeys.map(key => getByteCount(getPosterPath(key))))).toBeLessThanOrEqual(3e6)
})
