import { Box2, Box3, Matrix4, Vector2, Vector3 } from 'three'

import type { CameraAngle } from '@/media/renderer/authoring/types'
import type { Sphere } from '@/media/renderer/kinematics/extremities'
import { RADIANS_PER_DEGREE } from '@/media/renderer/math'

/** A view-space point (x, y, z) appears at `center` + `focalLength` × (x, -y) / -z, in fractions of the image size. */
export interface Camera {
  position: Vector3
  viewMatrix: Matrix4
  focalLength: number
  center: Vector2
}

const CAMERA_DISTANCE = 560

/** Keeps a compact pose from being enlarged beyond this many centimetres for the image's width. */
const MINIMUM_FIELD_SIZE = 125

export function getCameraPosition(angle: CameraAngle, subject: Sphere[]): { position: Vector3; target: Vector3 } {
  const target = new Box3().setFromPoints(subject.map(({ center }) => center)).getCenter(new Vector3())
  const offset = new Vector3().setFromSphericalCoords(
    CAMERA_DISTANCE,
    (90 - angle.elevation) * RADIANS_PER_DEGREE,
    angle.azimuth * RADIANS_PER_DEGREE,
  )
  return { position: offset.add(target), target }
}

/** Centres `subject` and zooms until it spans the fraction `fill` of the square image, or frames `angle.closeUp`. */
export function fitCamera(angle: CameraAngle, subject: Sphere[], fill: number): Camera {
  const { position, target } = getCameraPosition(angle, subject)
  const viewMatrix = new Matrix4()
    .lookAt(position, target, new Vector3(0, 1, 0))
    .setPosition(position)
    .invert()
  if (angle.closeUp) {
    const { x, y, z } = new Vector3(...angle.closeUp.center).applyMatrix4(viewMatrix)
    const { size } = angle.closeUp
    return { position, viewMatrix, focalLength: -z / size, center: new Vector2(0.5 - x / size, 0.5 + y / size) }
  }
  const bounds = new Box2()
  for (const { center, radius } of subject) {
    const { x, y, z } = center.clone().applyMatrix4(viewMatrix)
    bounds.expandByPoint(new Vector2(x - radius, -y - radius).divideScalar(-z))
    bounds.expandByPoint(new Vector2(x + radius, -y + radius).divideScalar(-z))
  }
  const { width, height } = bounds.getSize(new Vector2())
  const focalLength = Math.min(fill / Math.max(width, height), CAMERA_DISTANCE / MINIMUM_FIELD_SIZE)
  const center = bounds.getCenter(new Vector2()).multiplyScalar(-focalLength).addScalar(0.5)
  return { position, viewMatrix, focalLength, center }
}
