import type { MusclePaint } from '@/media/renderer/figure/muscles'
import type { Mesh } from '@/media/renderer/figure/surface-nets'
import { clamp } from '@/media/renderer/math'

/** The arrays have one value for each vertex. */
export interface Paint extends MusclePaint {
  primaryColor: number
  secondaryColor: number
  exposure: Float32Array
  /** Negative where the surface has `secondaryColor`. */
  material: Float32Array
}

/** A mesh in world coordinates. */
export interface Drawable {
  mesh: Mesh
  paint: Paint
  /** Whether the triangles are clockwise. */
  isMirrored: boolean
  /** Whether adjacent triangles may differ in shade, so that the edge between them needs antialiasing. */
  isFaceted?: boolean
}

export const COLORS = {
  background: 0x1e1e1e,
  muscle: 0xffc300,
  muscleEdge: 0xe29000,
  skin: 0xe6e6ea,
  shorts: 0x565b6d,
  hair: 0x4a4d5a,
  shoe: 0x5b6071,
  sole: 0xffffff,
  mat: 0x48494f,
  matEdge: 0x131314,
  wall: 0x4d4f58,
  padding: 0x6a7083,
  steel: 0xaab0be,
  frame: 0x565a66,
  weight: 0x7f8aa6,
  band: 0x5ac8fa,
} as const

/** Blends two 0xRRGGBB colours; red and blue share one multiplication. */
export function mixColors(first: number, second: number, weight: number): number {
  const secondShare = (256 * clamp(weight, 0, 1) + 0.5) | 0
  const firstShare = 256 - secondShare
  const redAndBlue =
    (Math.imul(first & 0xff00ff, firstShare) + Math.imul(second & 0xff00ff, secondShare) + 0x800080) >> 8
  const green = ((first & 0xff00) * firstShare + (second & 0xff00) * secondShare + 0x8000) >> 8
  return (redAndBlue & 0xff00ff) | (green & 0xff00)
}
