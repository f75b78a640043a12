import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { pipeline } from 'node:stream/promises'

import { range } from 'es-toolkit'

import type { Animation } from '@/media/renderer/authoring/types'
import { FRAME_RATE } from '@/media/renderer/dimensions'
import type { FigureModel } from '@/media/renderer/figure/model'
import { type Motion, type MotionSample, sampleMotion } from '@/media/renderer/kinematics/motion'
import { listTransforms } from '@/media/renderer/kinematics/skeleton'
import { createScene, renderFrame, type Scene } from '@/media/renderer/scene/scene'

const CLIP_SIZE = 720

const ENCODER_ARGUMENTS = [
  `-v error -y -f rawvideo -pix_fmt rgb32 -s ${CLIP_SIZE}x${CLIP_SIZE} -r ${FRAME_RATE} -i -`,
  '-filter_threads 1 -vf scale=out_color_matrix=bt709:out_range=tv:flags=accurate_rnd,format=yuv420p',
  '-c:v libx264 -threads 1 -preset faster -crf 28 -x264-params aq-mode=3 -g 999',
  '-colorspace bt709 -color_primaries bt709 -color_trc iec61966-2-1 -color_range tv -movflags +faststart -an',
].flatMap(group => group.split(' '))

/** Poses that agree to within a fraction of a pixel have the same key. */
function getPoseKey({ skeleton, breath }: MotionSample): string {
  const transforms = listTransforms(skeleton).flatMap(({ position, rotation }) => [
    ...position.toArray(),
    ...rotation.toArray().map(value => value * 30),
  ])
  const shapes = Object.values(skeleton.limbs).map(({ shape }) => shape)
  return [...[...transforms, breath].map(value => Math.round(value * 10)), ...shapes].join()
}

/** Renders each distinct pose once: holds and symmetric returns repeat poses. */
function* generateFrames(scene: Scene, poses: MotionSample[]): Generator<Buffer> {
  const frames = new Map<string, Buffer>()
  for (const pose of poses) {
    const key = getPoseKey(pose)
    const pixels = frames.get(key) ?? Buffer.from(renderFrame(scene, pose).pixels.buffer)
    frames.set(key, pixels)
    yield pixels
  }
}

export async function writeClip(
  model: FigureModel,
  animation: Animation,
  motion: Motion,
  outputPath: string,
): Promise<void> {
  const poses = range(motion.frameCount).map(frame => sampleMotion(motion, frame))
  const scene = createScene(model, animation, { poses, size: CLIP_SIZE, angle: animation.camera })
  const encoder = spawn('ffmpeg', [...ENCODER_ARGUMENTS, outputPath], { stdio: ['pipe', 'inherit', 'inherit'] })
  const [[exitCode]] = await Promise.all([
    once(encoder, 'close'),
    pipeline(generateFrames(scene, poses), encoder.stdin),
  ])
  if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode} while encoding '${animation.id}'`)
}
