import { expect, test } from 'vitest'

import { standing } from '@/media/renderer/authoring/base-poses'
import { loadFigureModel } from '@/media/renderer/figure/model'
import { createMotion, sampleMotion } from '@/media/renderer/kinematics/motion'
import { createScene, renderFrame } from '@/media/renderer/scene/scene'

const SIZE = 120
const model = await loadFigureModel()

function renderFrontView(muscles) {
  const animation = { muscles, base: standing, keyframes: [{ duration: 1 }] }
  const pose = sampleMotion(createMotion(animation), 0)
  const scene = createScene(model, animation, { poses: [pose], size: SIZE, angle: { azimuth: 0, elevation: 8 } })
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
