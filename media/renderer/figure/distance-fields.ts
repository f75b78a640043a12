import type { Vector } from '@/media/renderer/authoring/types'
import { clamp, getCyclicItem } from '@/media/renderer/math'

/** Returns the signed distance to a surface in centimetres, negative inside. */
export type DistanceField = (x: number, y: number, z: number) => number

/** An elliptical cross-section at height `y`. */
type LoftSection = readonly [y: number, halfWidth: number, front: number, back: number]

export function smoothMin(first: number, second: number, radius: number): number {
  const overlap = Math.max(radius - Math.abs(first - second), 0) / radius
  return Math.min(first, second) - (overlap * overlap * radius) / 4
}

export function smoothMax(first: number, second: number, radius: number): number {
  return -smoothMin(-first, -second, radius)
}

function getLength(x: number, y: number, z: number): number {
  return Math.sqrt(x * x + y * y + z * z)
}

function sampleEllipsoid(x: number, y: number, z: number, radiusX: number, radiusY: number, radiusZ: number): number {
  const scaledLength = getLength(x / radiusX, y / radiusY, z / radiusZ)
  const gradientLength = getLength(x / radiusX ** 2, y / radiusY ** 2, z / radiusZ ** 2)
  return gradientLength === 0
    ? -Math.min(radiusX, radiusY, radiusZ)
    : (scaledLength * (scaledLength - 1)) / gradientLength
}

/** `shear` slants the ellipsoid: `yPerX` raises its outer end, and `xPerY` moves its upper end outward. */
export function createEllipsoid(
  center: Vector,
  radii: Vector,
  { yPerX = 0, xPerY = 0, zPerX = 0, zPerY = 0 } = {},
): DistanceField {
  const [centerX, centerY, centerZ] = center
  const [radiusX, radiusY, radiusZ] = radii
  return (x, y, z) => {
    const offsetX = x - centerX
    const offsetY = y - centerY
    const shearedZ = z - centerZ - offsetX * zPerX - offsetY * zPerY
    return sampleEllipsoid(offsetX - offsetY * xPerY, offsetY - offsetX * yPerX, shearedZ, radiusX, radiusY, radiusZ)
  }
}

export function createCapsule(start: Vector, end: Vector, startRadius: number, endRadius: number): DistanceField {
  const [startX, startY, startZ] = start
  const [axisX, axisY, axisZ] = [end[0] - startX, end[1] - startY, end[2] - startZ]
  const squaredLength = axisX ** 2 + axisY ** 2 + axisZ ** 2
  return (x, y, z) => {
    const progress = clamp(((x - startX) * axisX + (y - startY) * axisY + (z - startZ) * axisZ) / squaredLength, 0, 1)
    const distance = getLength(
      x - startX - axisX * progress,
      y - startY - axisY * progress,
      z - startZ - axisZ * progress,
    )
    return distance - startRadius - (endRadius - startRadius) * progress
  }
}

function getSlope(column: 1 | 2 | 3, before?: LoftSection, after?: LoftSection): number {
  return before && after ? (after[column] - before[column]) / (after[0] - before[0]) : 0
}

/** Cubic Hermite interpolation of one column of `sections`, with zero slope at both ends. */
function interpolateSections(sections: LoftSection[], column: 1 | 2 | 3, y: number): number {
  const index = clamp(
    sections.findLastIndex(section => section[0] <= y),
    0,
    sections.length - 2,
  )
  const lower = getCyclicItem(sections, index)
  const upper = getCyclicItem(sections, index + 1)
  const height = upper[0] - lower[0]
  const progress = (y - lower[0]) / height
  const remainder = 1 - progress
  const tangentTerm =
    height *
    (remainder * getSlope(column, sections[index - 1], upper) - progress * getSlope(column, lower, sections[index + 2]))
  return (
    lower[column] +
    (upper[column] - lower[column]) * progress ** 2 * (3 - 2 * progress) +
    progress * remainder * tangentTerm
  )
}

/** A solid through `sections`, in ascending y, closed by ellipsoidal caps of the given heights. */
export function createLoft(sections: LoftSection[], lowerCap: number, upperCap: number): DistanceField {
  const [bottom] = getCyclicItem(sections, 0)
  const [top] = getCyclicItem(sections, -1)
  return (x, y, z) => {
    const sectionY = clamp(y, bottom, top)
    const front = interpolateSections(sections, 2, sectionY)
    const back = interpolateSections(sections, 3, sectionY)
    const halfWidth = interpolateSections(sections, 1, sectionY)
    return sampleEllipsoid(
      x,
      y - sectionY,
      z - (front - back) / 2,
      halfWidth,
      y < bottom ? lowerCap : upperCap,
      (front + back) / 2,
    )
  }
}

/** Adds each [field, blend radius] to `base`. */
export function createUnion(base: DistanceField, ...additions: [DistanceField, number][]): DistanceField {
  return (x, y, z) =>
    additions.reduce((distance, [field, radius]) => smoothMin(distance, field(x, y, z), radius), base(x, y, z))
}

/** Reflects the half at positive x, with a rounded seam. */
export function createSymmetric(field: DistanceField): DistanceField {
  return (x, y, z) => field(Math.sqrt(x * x + 0.1), y, z)
}
