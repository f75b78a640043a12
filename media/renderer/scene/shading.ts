import { lerp, readFloat, readInteger } from '@/media/renderer/math'
import { COLORS, mixColors } from '@/media/renderer/scene/drawable'
import { blendPixel, type Image } from '@/media/renderer/scene/image'
import { type Layer, LAYER_SHIFT, NO_TRIANGLE, type SampleBuffer } from '@/media/renderer/scene/rasterizer'

interface LitLayer extends Layer {
  /** The result of `lightVertices`. */
  lights: Float32Array
}

/** The vertices of a triangle, and the barycentric weights of a point in it. */
interface SurfacePoint {
  first: number
  second: number
  third: number
  secondWeight: number
  thirdWeight: number
}

/** Fraction of full brightness that a highlighted muscle keeps in shadow. */
const MUSCLE_GLOW = 0.3
const SHEEN_COLOR = 0xe8eeff
const MUSCLE_SHEEN_COLOR = 0xffdc50

/** Samples whose depths differ by less than this fraction are on one smooth surface. */
const DEPTH_CONTINUITY = 0.002

/** Writes the point of `triangle` at the sample (`column`, `row`) to `point`. */
function locatePoint(
  { drawable, projected }: Layer,
  triangle: number,
  column: number,
  row: number,
  point: SurfacePoint,
): void {
  const corner = triangle & ((1 << LAYER_SHIFT) - 1)
  point.first = readInteger(drawable.mesh.indices, corner)
  point.second = readInteger(drawable.mesh.indices, corner + 1)
  point.third = readInteger(drawable.mesh.indices, corner + 2)
  const originX = readFloat(projected, point.first * 3)
  const originY = readFloat(projected, point.first * 3 + 1)
  const secondX = readFloat(projected, point.second * 3) - originX
  const secondY = readFloat(projected, point.second * 3 + 1) - originY
  const thirdX = readFloat(projected, point.third * 3) - originX
  const thirdY = readFloat(projected, point.third * 3 + 1) - originY
  const area = secondX * thirdY - thirdX * secondY
  point.secondWeight = ((column - originX) * thirdY - thirdX * (row - originY)) / area
  point.thirdWeight = (secondX * (row - originY) - (column - originX) * secondY) / area
}

function interpolate(values: Float32Array, point: SurfacePoint, stride: number, offset: number): number {
  const origin = values[point.first * stride + offset] as number
  const second = values[point.second * stride + offset] as number
  const third = values[point.third * stride + offset] as number
  return origin + (second - origin) * point.secondWeight + (third - origin) * point.thirdWeight
}

function shadePoint({ drawable: { paint }, lights }: LitLayer, point: SurfacePoint): number {
  let albedo = mixColors(paint.secondaryColor, paint.primaryColor, 0.5 + 2.5 * interpolate(paint.material, point, 1, 0))
  let warmLight = interpolate(lights, point, 3, 0)
  let coolLight = interpolate(lights, point, 3, 1)
  const muscleWeight = Math.min(1, 0.4 - 2.5 * interpolate(paint.muscleDistance, point, 1, 0))
  if (muscleWeight > 0) {
    const muscleColor = mixColors(COLORS.muscleEdge, COLORS.muscle, interpolate(paint.muscleRelief, point, 1, 0))
    albedo = mixColors(albedo, muscleColor, muscleWeight)
    warmLight = coolLight = lerp(warmLight, 1, MUSCLE_GLOW * muscleWeight)
  }
  const red = (albedo >> 16) * warmLight
  const green = ((albedo >> 8) & 0xff) * lerp(warmLight, coolLight, 0.25)
  const blue = (albedo & 0xff) * coolLight
  return mixColors(
    (red << 16) | (green << 8) | blue,
    muscleWeight > 0 ? MUSCLE_SHEEN_COLOR : SHEEN_COLOR,
    interpolate(lights, point, 3, 2),
  )
}

/** Whether the 2 × 2 samples from `sample` show one smooth surface. */
function isInterior({ size, inverseDepths, triangles }: SampleBuffer, sample: number, layers: Layer[]): boolean {
  const triangle = readInteger(triangles, sample)
  if (triangle === NO_TRIANGLE) return false
  const differingBits =
    (triangle ^ readInteger(triangles, sample + 1)) |
    (triangle ^ readInteger(triangles, sample + size)) |
    (triangle ^ readInteger(triangles, sample + size + 1))
  if (differingBits === 0) return true
  if (differingBits >> LAYER_SHIFT !== 0 || layers[triangle >> LAYER_SHIFT]?.drawable.isFaceted) return false
  const depth = readFloat(inverseDepths, sample)
  const depthRange =
    Math.abs(readFloat(inverseDepths, sample + 1) - depth) +
    Math.abs(readFloat(inverseDepths, sample + size) - depth) +
    Math.abs(readFloat(inverseDepths, sample + size + 1) - depth)
  return depthRange < DEPTH_CONTINUITY * depth
}

/** Draws the layers over `image` with multisampling: an interior pixel is shaded once, and an edge at each sample. */
export function shadeSamples(image: Image, samples: SampleBuffer, layers: LitLayer[]): void {
  const { size, triangles } = samples
  const point = { first: 0, second: 0, third: 0, secondWeight: 0.5, thirdWeight: 0.5 }
  for (let row = 0; row < size; row += 2) {
    for (let column = 0; column < size; column += 2) {
      const sample = row * size + column
      const upperPair = (triangles[sample] as number) & (triangles[sample + 1] as number)
      const lowerPair = (triangles[sample + size] as number) & (triangles[sample + size + 1] as number)
      if ((upperPair & lowerPair) === NO_TRIANGLE) continue
      const sampleCount = isInterior(samples, sample, layers) ? 1 : 4
      let coveredCount = 0
      let color = 0
      for (let corner = 0; corner < sampleCount; corner++) {
        const triangle = readInteger(triangles, sample + (corner & 1) + (corner >> 1) * size)
        if (triangle === NO_TRIANGLE) continue
        const layer = layers[triangle >> LAYER_SHIFT] as LitLayer
        locatePoint(layer, triangle, column + (corner & 1), row + (corner >> 1), point)
        coveredCount++
        color = mixColors(color, shadePoint(layer, point), 1 / coveredCount)
      }
      blendPixel(image, (row >> 1) * image.size + (column >> 1), color, coveredCount / sampleCount)
    }
  }
}
