import { Matrix4, Quaternion, Vector3 } from 'three'

export interface Transform {
  position: Vector3
  rotation: Quaternion
}

export const RADIANS_PER_DEGREE = Math.PI / 180

export function clamp(value: number, minimum: number, maximum: number): number {
  return value < minimum ? minimum : value > maximum ? maximum : value
}

export function lerp(start: number, end: number, weight: number): number {
  return start + (end - start) * weight
}

/** Rises from 0 at `start` to 1 at `end`. `start` may exceed `end`. */
export function smoothStep(start: number, end: number, value: number): number {
  const progress = clamp((value - start) / (end - start), 0, 1)
  return progress * progress * (3 - 2 * progress)
}

/** Reads without a bounds check, for inner loops whose indices are valid by construction. */
export function readFloat(array: Float32Array, index: number): number {
  return array[index] as number
}

/** The integer counterpart of `readFloat`, separate so that each stays monomorphic. */
export function readInteger(array: Int32Array, index: number): number {
  return array[index] as number
}

/** Several times faster than `Vector3.fromArray`, which the engine cannot specialize for one array type. */
export function readVector(array: Float32Array, offset: number, output: Vector3): Vector3 {
  output.x = readFloat(array, offset)
  output.y = readFloat(array, offset + 1)
  output.z = readFloat(array, offset + 2)
  return output
}

export function writeVector(array: Float32Array, offset: number, vector: Vector3): void {
  array[offset] = vector.x
  array[offset + 1] = vector.y
  array[offset + 2] = vector.z
}

export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length)
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items`)
  return item
}

/** `sideSign` is 1 for the left side and -1 for the right, which mirrors x. */
export function createVector(values: readonly [number, number, number], sideSign = 1): Vector3 {
  return new Vector3(values[0] * sideSign, values[1], values[2])
}

/** Composes intrinsic rotations, given as [axis, degrees], from the outermost to the innermost. */
export function createRotation(...steps: ['x' | 'y' | 'z', number][]): Quaternion {
  const rotation = new Quaternion()
  for (const [axis, degrees] of steps) {
    if (degrees === 0) continue
    const halfAngle = (degrees * RADIANS_PER_DEGREE) / 2
    const step = new Quaternion(0, 0, 0, Math.cos(halfAngle))
    step[axis] = Math.sin(halfAngle)
    rotation.multiply(step)
  }
  return rotation
}

/** Returns the rotation that maps -y to `direction`, and +z as close to `front` as possible. */
export function createBoneRotation(direction: Vector3, front: Vector3): Quaternion {
  const yAxis = direction.clone().normalize().negate()
  const xAxis = yAxis.clone().cross(front).normalize()
  return new Quaternion().setFromRotationMatrix(new Matrix4().makeBasis(xAxis, yAxis, xAxis.clone().cross(yAxis)))
}

export function rotateVector(rotation: Quaternion, x: number, y: number, z: number): Vector3 {
  return new Vector3(x, y, z).applyQuaternion(rotation)
}

export function transformPoint(transform: Transform, point: Vector3): Vector3 {
  return point.clone().applyQuaternion(transform.rotation).add(transform.position)
}

export function createChildTransform(parent: Transform, offset: Vector3, rotation: Quaternion): Transform {
  return { position: transformPoint(parent, offset), rotation: parent.rotation.clone().multiply(rotation) }
}

/** Applies an affine `matrix` to packed [x, y, z] vectors. */
export function transformVectors(vectors: Float32Array, matrix: Matrix4): Float32Array {
  const [xx, xy, xz, , yx, yy, yz, , zx, zy, zz, , offsetX, offsetY, offsetZ] = matrix.elements
  const result = new Float32Array(vectors.length)
  for (let offset = 0; offset < vectors.length; offset += 3) {
    const x = readFloat(vectors, offset)
    const y = readFloat(vectors, offset + 1)
    const z = readFloat(vectors, offset + 2)
    result[offset] = xx * x + yx * y + zx * z + offsetX
    result[offset + 1] = xy * x + yy * y + zy * z + offsetY
    result[offset + 2] = xz * x + yz * y + zz * z + offsetZ
  }
  return result
}
