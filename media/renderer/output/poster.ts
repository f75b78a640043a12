import { maxBy } from 'es-toolkit'
import sharp, { type Sharp } from 'sharp'

import type { Animation } from '@/media/renderer/authoring/types'
import { getPoseDistance } from '@/media/renderer/checks/motion-checks'
import type { FigureModel } from '@/media/renderer/figure/model'
import { type Motion, sampleMotion, type Segment } from '@/media/renderer/kinematics/motion'
import { getCyclicItem } from '@/media/renderer/math'
import { getImageBytes, type Image } from '@/media/renderer/scene/image'
import { createScene, renderFrame } from '@/media/renderer/scene/scene'

const POSTER_SIZE = 400

export function createSharpImage(image: Image): Sharp {
  return sharp(getImageBytes(image), { raw: { width: image.size, height: image.size, channels: 4 } })
}

export function getPosterSegment(animation: Animation, { segments }: Motion): Segment {
  const first = getCyclicItem(segments, 0)
  if (animation.posterIndex !== undefined) return getCyclicItem(segments, animation.posterIndex)
  const authoredSegments = segments.slice(0, animation.keyframes.length)
  return maxBy(authoredSegments, ({ span }) => getPoseDistance(span.start.skeleton, first.span.start.skeleton)) ?? first
}

export function encodePoster(model: FigureModel, animation: Animation, motion: Motion): Promise<Buffer> {
  const pose = sampleMotion(motion, getPosterSegment(animation, motion).startFrame)
  // A hanging figure is far above the mat, and would be small in an image that held both.
  const canOmitMat = animation.props?.some(prop => prop.kind === 'bar')
  const scene = createScene(model, animation, { poses: [pose], size: POSTER_SIZE, angle: animation.camera, canOmitMat })
  return createSharpImage(renderFrame(scene, pose))
    .webp({ quality: 78, alphaQuality: 60, effort: 5, smartSubsample: true })
    .toBuffer()
}
