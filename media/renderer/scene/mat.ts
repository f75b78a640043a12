import { Box2, Matrix3, Vector2, Vector3 } from 'three'

import type { Prop } from '@/media/renderer/authoring/types'
import type { Sphere } from '@/media/renderer/kinematics/extremities'
import { clamp, lerp, readFloat } from '@/media/renderer/math'
import type { Camera } from '@/media/renderer/scene/camera'
import { COLORS, mixColors } from '@/media/renderer/scene/drawable'
import { blendPixel, createImage, getBorderOpacity, type Image } from '@/media/renderer/scene/image'
import { getVisibility } from '@/media/renderer/scene/lighting'

/** The mat as one camera sees it. */
export interface MatView {
  bounds: Box2
  /** The background with the mat's side, which no shadow changes. */
  backdrop: Image
  /** [pixel index, shadow map column, shadow map row, opacity] for each pixel of the mat's top. */
  surfacePixels: Float32Array
}

const MARGIN = 11
const MINIMUM_SIZE = new Vector2(68, 80)
const CORNER_RADIUS = 6
const THICKNESS = 1.4
/** How far beyond the top's edge the side can appear at a low camera elevation. */
const SIDE_EXTENT = 16
const SHADOW_MAP_SIZE = 56

/** Antialiasing applies within this many centimetres of the edge. */
const EDGE_WIDTH = 4

/** The mat extends under the parts that come below this height. */
const COVERED_HEIGHT = 50

/** Returns the mat's extent in x and z. It ends at a wall. */
export function getMatBounds(spheres: Sphere[], props: readonly Prop[]): Box2 {
  const lowSpheres = spheres.filter(({ center }) => center.y < COVERED_HEIGHT)
  const bounds = new Box2().setFromPoints(
    (lowSpheres.length > 0 ? lowSpheres : spheres).map(({ center }) => new Vector2(center.x, center.z)),
  )
  bounds.setFromCenterAndSize(
    bounds.getCenter(new Vector2()),
    bounds
      .getSize(new Vector2())
      .addScalar(2 * MARGIN)
      .max(MINIMUM_SIZE),
  )
  for (const prop of props) {
    if (prop.kind === 'wall') bounds[prop.position > 0 ? 'max' : 'min'][prop.axis === 'x' ? 'x' : 'y'] = prop.position
  }
  return bounds
}

function getEdgeDistance({ min, max }: Box2, x: number, z: number): number {
  const excessX = Math.max(min.x - x, x - max.x) + CORNER_RADIUS
  const excessZ = Math.max(min.y - z, z - max.y) + CORNER_RADIUS
  const outsideDistance = Math.sqrt(Math.max(excessX, 0) ** 2 + Math.max(excessZ, 0) ** 2)
  return outsideDistance + Math.min(Math.max(excessX, excessZ), 0) - CORNER_RADIUS
}

export function createMatView(bounds: Box2, camera: Camera, size: number): MatView {
  const cameraRotation = new Matrix3().setFromMatrix4(camera.viewMatrix).transpose()
  const point = new Vector3()
  /** Sets `point` to where the ray through an image position meets the plane at `height`; returns its edge distance. */
  const castRay = (column: number, row: number, height: number): number => {
    point
      .set(column / size - camera.center.x, camera.center.y - row / size, -camera.focalLength)
      .applyMatrix3(cameraRotation)
    if (point.y >= 0) return Infinity
    point.multiplyScalar((height - camera.position.y) / point.y).add(camera.position)
    return getEdgeDistance(bounds, point.x, point.z)
  }
  const getCoverage = (column: number, row: number, height: number): number => {
    const distance = castRay(column, row, height)
    if (Math.abs(distance) > EDGE_WIDTH) return distance < 0 ? 1 : 0
    const slope = Math.hypot(castRay(column + 1, row, height) - distance, castRay(column, row + 1, height) - distance)
    return clamp(0.5 - distance / slope, 0, 1)
  }

  const backdrop = createImage(size)
  const surfacePixels: number[] = []
  const texelSize = bounds.getSize(new Vector2()).divideScalar(SHADOW_MAP_SIZE - 1)
  const clampTexel = (texel: number): number => clamp(texel, 0, SHADOW_MAP_SIZE - 1.001)
  for (let pixel = 0; pixel < size * size; pixel++) {
    const column = pixel % size
    const row = Math.floor(pixel / size)
    const edgeDistance = castRay(column, row, 0)
    if (edgeDistance > SIDE_EXTENT) continue
    const texelColumn = clampTexel((point.x - bounds.min.x) / texelSize.x)
    const texelRow = clampTexel((point.z - bounds.min.y) / texelSize.y)
    const borderOpacity = getBorderOpacity(column, row, size)
    const opacity = edgeDistance < -EDGE_WIDTH ? 1 : getCoverage(column, row, 0)
    if (opacity < 1) blendPixel(backdrop, pixel, COLORS.matEdge, getCoverage(column, row, -THICKNESS) * borderOpacity)
    if (opacity > 0) surfacePixels.push(pixel, texelColumn, texelRow, opacity * borderOpacity)
  }
  return { bounds, backdrop, surfacePixels: new Float32Array(surfacePixels) }
}

function createShadowMap({ min, max }: Box2, occluders: Float32Array): Float32Array {
  const position = new Vector3()
  const up = new Vector3(0, 1, 0)
  return new Float32Array(SHADOW_MAP_SIZE ** 2).map((_, texel) => {
    const fractionX = (texel % SHADOW_MAP_SIZE) / (SHADOW_MAP_SIZE - 1)
    const fractionZ = Math.floor(texel / SHADOW_MAP_SIZE) / (SHADOW_MAP_SIZE - 1)
    position.set(lerp(min.x, max.x, fractionX), 0, lerp(min.y, max.y, fractionZ))
    const vignette = 1 - 0.4 * ((fractionX - 0.5) ** 2 + (fractionZ - 0.5) ** 2)
    return vignette * lerp(0.25, 1, getVisibility(occluders, position, up) ** 2)
  })
}

/** Returns a new image of the mat with the soft shadow of `occluders`. */
export function drawMat({ bounds, backdrop, surfacePixels }: MatView, occluders: Float32Array): Image {
  const image = { size: backdrop.size, pixels: backdrop.pixels.slice() }
  const shadowMap = createShadowMap(bounds, occluders)
  for (let offset = 0; offset < surfacePixels.length; offset += 4) {
    const column = readFloat(surfacePixels, offset + 1)
    const row = readFloat(surfacePixels, offset + 2)
    const texel = Math.floor(row) * SHADOW_MAP_SIZE + Math.floor(column)
    const columnWeight = column - Math.floor(column)
    const brightness = lerp(
      lerp(readFloat(shadowMap, texel), readFloat(shadowMap, texel + 1), columnWeight),
      lerp(
        readFloat(shadowMap, texel + SHADOW_MAP_SIZE),
        readFloat(shadowMap, texel + SHADOW_MAP_SIZE + 1),
        columnWeight,
      ),
      row - Math.floor(row),
    )
    blendPixel(
      image,
      readFloat(surfacePixels, offset) | 0,
      mixColors(0, COLORS.mat, brightness),
      readFloat(surfacePixels, offset + 3),
    )
  }
  return image
}
