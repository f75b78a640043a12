import { Matrix3, Vector3 } from 'three'

import type { Sphere } from '@/media/renderer/kinematics/extremities'
import { clamp, lerp, readFloat, readVector, smoothStep } from '@/media/renderer/math'
import type { Camera } from '@/media/renderer/scene/camera'
import type { Layer } from '@/media/renderer/scene/rasterizer'

// Directions in view space.
const KEY_DIRECTION = new Vector3(-0.5, 0.72, 0.55).normalize()
const FILL_DIRECTION = new Vector3(0.8, -0.05, 0.55).normalize()
const HALFWAY_DIRECTION = new Vector3(0, 0, 1).add(KEY_DIRECTION).normalize()

/** Returns [x, y, z, squared radius] for each sphere. */
export function packOccluders(spheres: Sphere[]): Float32Array {
  return new Float32Array(spheres.flatMap(({ center, radius }) => [center.x, center.y, center.z, radius ** 2]))
}

/** Returns the fraction of the hemisphere around `normal` that the spheres leave open. */
export function getVisibility(occluders: Float32Array, position: Vector3, normal: Vector3): number {
  const { x: positionX, y: positionY, z: positionZ } = position
  const { x: normalX, y: normalY, z: normalZ } = normal
  let visibility = 1
  for (let offset = 0; offset < occluders.length; offset += 4) {
    const x = readFloat(occluders, offset) - positionX
    const y = readFloat(occluders, offset + 1) - positionY
    const z = readFloat(occluders, offset + 2) - positionZ
    const height = x * normalX + y * normalY + z * normalZ
    if (height <= 0) continue
    const squaredRadius = readFloat(occluders, offset + 3)
    const squaredDistance = Math.max(x * x + y * y + z * z, squaredRadius)
    visibility *= 1 - (0.8 * squaredRadius * height) / (squaredDistance * Math.sqrt(squaredDistance))
  }
  return visibility
}

function getFloorVisibility(position: Vector3, normal: Vector3): number {
  return 1 - 0.35 * (1 - normal.y) * smoothStep(28, -10, position.y)
}

/** Returns [warm light, cool light, sheen] for each visible vertex. The lights are sRGB factors for red and blue. */
export function lightVertices(
  { drawable: { mesh, paint }, visibleVertices }: Layer,
  camera: Camera,
  occluders: Float32Array,
): Float32Array {
  const lights = new Float32Array(mesh.positions.length)
  const viewRotation = new Matrix3().setFromMatrix4(camera.viewMatrix)
  const position = new Vector3()
  const normal = new Vector3()
  for (let index = 0; index < visibleVertices.length; index++) {
    if (visibleVertices[index] === 0) continue
    readVector(mesh.positions, index * 3, position)
    readVector(mesh.normals, index * 3, normal)
    const exposure =
      readFloat(paint.exposure, index) *
      getVisibility(occluders, position, normal) *
      getFloorVisibility(position, normal)

    normal.applyMatrix3(viewRotation)
    const wrappedKey = Math.max(0, (normal.dot(KEY_DIRECTION) + 0.25) / 1.25)
    const key = wrappedKey * Math.sqrt(wrappedKey) * lerp(0.4, 1, exposure)
    const ambient = (0.13 * (1 + 0.4 * normal.y) + 0.11 * Math.max(0, normal.dot(FILL_DIRECTION))) * exposure
    const grazing = 1 - clamp(normal.z, 0, 1)
    const rim = grazing * grazing * smoothStep(-0.2, 0.8, 0.85 * normal.x + 0.5 * normal.y) * exposure
    const specular = smoothStep(0.88, 1.02, normal.dot(HALFWAY_DIRECTION))
    lights[index * 3] = Math.sqrt(Math.min(1, 0.88 * key + ambient))
    lights[index * 3 + 1] = Math.sqrt(Math.min(1, 0.82 * key + 1.3 * ambient))
    lights[index * 3 + 2] = (0.42 * rim + 0.07 * specular) * exposure
  }
  return lights
}
