import { readFloat, readInteger, transformVectors } from '@/media/renderer/math'
import type { Camera } from '@/media/renderer/scene/camera'
import type { Drawable } from '@/media/renderer/scene/drawable'

/** `size` × `size` samples, 2 × 2 for each pixel. */
export interface SampleBuffer {
  size: number
  inverseDepths: Float32Array
  /** The nearest triangle: its layer's index above `LAYER_SHIFT`, and its offset in `mesh.indices` below. */
  triangles: Int32Array
}

/** A drawable as the camera sees it. */
export interface Layer {
  drawable: Drawable
  /** [sample x, sample y, inverse depth] for each vertex. */
  projected: Float32Array
  /** 1 for each vertex of a triangle that passed a depth test. */
  visibleVertices: Uint8Array
}

export const LAYER_SHIFT = 20
export const NO_TRIANGLE = -1

export function createSampleBuffer(imageSize: number): SampleBuffer {
  const size = imageSize * 2
  return { size, inverseDepths: new Float32Array(size * size), triangles: new Int32Array(size * size) }
}

/** Sample centres have integer coordinates in the result. */
function projectVertices(
  positions: Float32Array,
  { viewMatrix, focalLength, center }: Camera,
  size: number,
): Float32Array {
  const projected = transformVectors(positions, viewMatrix)
  for (let offset = 0; offset < projected.length; offset += 3) {
    const inverseDepth = -1 / readFloat(projected, offset + 2)
    projected[offset] = size * (center.x + focalLength * readFloat(projected, offset) * inverseDepth) - 0.5
    projected[offset + 1] = size * (center.y - focalLength * readFloat(projected, offset + 1) * inverseDepth) - 0.5
    projected[offset + 2] = inverseDepth
  }
  return projected
}

function rasterizeLayer(
  { size, inverseDepths, triangles }: SampleBuffer,
  { drawable, projected, visibleVertices }: Layer,
  layerIndex: number,
): void {
  const { indices } = drawable.mesh
  const frontSign = drawable.isMirrored ? 1 : -1
  const layerBits = layerIndex << LAYER_SHIFT
  for (let corner = 0; corner < indices.length; corner += 3) {
    const first = readInteger(indices, corner)
    const second = readInteger(indices, corner + 1)
    const third = readInteger(indices, corner + 2)
    const originX = readFloat(projected, first * 3)
    const originY = readFloat(projected, first * 3 + 1)
    const secondX = readFloat(projected, second * 3) - originX
    const secondY = readFloat(projected, second * 3 + 1) - originY
    const thirdX = readFloat(projected, third * 3) - originX
    const thirdY = readFloat(projected, third * 3 + 1) - originY
    const area = secondX * thirdY - thirdX * secondY
    if (area * frontSign <= 0) continue

    const left = Math.max(0, Math.ceil(originX + Math.min(0, secondX, thirdX)) | 0)
    const right = Math.min(size - 1, (originX + Math.max(0, secondX, thirdX)) | 0)
    const top = Math.max(0, Math.ceil(originY + Math.min(0, secondY, thirdY)) | 0)
    const bottom = Math.min(size - 1, (originY + Math.max(0, secondY, thirdY)) | 0)
    const originDepth = readFloat(projected, first * 3 + 2)
    const secondDepth = readFloat(projected, second * 3 + 2) - originDepth
    const thirdDepth = readFloat(projected, third * 3 + 2) - originDepth
    const inverseArea = 1 / area
    let isVisible = false
    for (let row = top; row <= bottom; row++) {
      const y = row - originY
      for (let column = left; column <= right; column++) {
        const x = column - originX
        const secondWeight = (x * thirdY - thirdX * y) * inverseArea
        const thirdWeight = (secondX * y - x * secondY) * inverseArea
        if (secondWeight < 0 || thirdWeight < 0 || secondWeight + thirdWeight > 1) continue
        const sample = row * size + column
        const inverseDepth = originDepth + secondDepth * secondWeight + thirdDepth * thirdWeight
        if (inverseDepth <= (inverseDepths[sample] as number)) continue
        inverseDepths[sample] = inverseDepth
        triangles[sample] = layerBits | corner
        isVisible = true
      }
    }
    if (isVisible) visibleVertices[first] = visibleVertices[second] = visibleVertices[third] = 1
  }
}

/** Records the nearest front-facing triangle at each sample, and returns a layer for each drawable. */
export function rasterize(samples: SampleBuffer, drawables: Drawable[], camera: Camera): Layer[] {
  samples.inverseDepths.fill(0)
  samples.triangles.fill(NO_TRIANGLE)
  return drawables.map((drawable, index) => {
    const { positions } = drawable.mesh
    const layer = {
      drawable,
      projected: projectVertices(positions, camera, samples.size),
      visibleVertices: new Uint8Array(positions.length / 3),
    }
    rasterizeLayer(samples, layer, index)
    return layer
  })
}
