import { expect, test } from 'vitest'

import { standing } from '@/media/renderer/authoring/base-poses'
import { loadFigureModel } from '@/media/renderer/figure/model'
import { createMotion, sampleMotion } from '@/media/renderer/kinematics/motion'
import { createScene, renderFrame } from '@/media/renderer/scene/scene'

const SIZE = 120
const CHEST_CLOSE_UP = { center: [0, 135, 0], size: 60 }
const model = await loadFigureModel()

function renderFrontView(muscles, closeUp = undefined) {
  const animation = { muscles, base: standing, keyframes: [{ duration: 1 }] }
  const pose = sampleMotion(createMotion(animation), 0)
  const angle = { azimuth: 0, elevation: 8, closeUp }
  const scene = createScene(model, animation, { poses: [pose], size: SIZE, angle })
  return [...renderFrame(scene, pose).pixels]
}

function listGoldColumns(pixels) {
  return pixels.flatMap((color, index) => (((color >> 16) & 0xff) - (color & 0xff) > 100 ? [index % SIZE] : []))
}

test('the border of a frame is the transparent background colour', () => {
  const pixels = renderFrontView([])
  expect(new Set([...pixels.slice(0, SIZE), ...pixels.slice(-SIZE)])).toEqual(new Set([0x001e1e1e]))
})

test('a figure without muscles has no highlight', () => {
  expect(listGoldColumns(renderFrontView([]))).toEqual([])
})

test("a left muscle is highlighted on the figure's left side only", () => {
  const columns = listGoldColumns(renderFrontView(['left.quadriceps']))
  expect(columns.length).toBeGreaterThan(20)
  expect(Math.min(...columns)).toBeGreaterThanOrEqual(SIZE / 2)
})

test('a close-up enlarges the part at its centre', () => {
  const fullViewPixelCount = listGoldColumns(renderFrontView(['chest'])).length
  expect(listGoldColumns(renderFrontView(['chest'], CHEST_CLOSE_UP)).length).toBeGreaterThan(6 * fullViewPixelCount)
})

test('a close-up fades the cropped figure to the transparent background colour', () => {
  const pixels = renderFrontView([], CHEST_CLOSE_UP)
  expect(new Set([...pixels.slice(0, SIZE), ...pixels.slice(-SIZE)])).toEqual(new Set([0x001e1e1e]))
})
