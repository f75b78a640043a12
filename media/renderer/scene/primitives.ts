import { BoxGeometry, type Box3, type BufferGeometry, CylinderGeometry, Quaternion, Vector3 } from 'three'

import type { Drawable } from '@/media/renderer/scene/drawable'

/** Faces are subdivided to about this size, because the body's shadow on them is computed for each vertex. */
const FACE_SIZE = 5

function createDrawable(geometry: BufferGeometry, color: number): Drawable {
  const positions = geometry.getAttribute('position')
  const ones = new Float32Array(positions.count).fill(1)
  return {
    mesh: {
      positions: new Float32Array(positions.array),
      normals: new Float32Array(geometry.getAttribute('normal').array),
      indices: new Int32Array(geometry.index?.array ?? ones.keys()),
    },
    paint: {
      primaryColor: color,
      secondaryColor: color,
      exposure: ones,
      material: ones,
      muscleDistance: ones,
      muscleRelief: ones,
    },
    isMirrored: false,
    isFaceted: true,
  }
}

export function createBox(box: Box3, color: number): Drawable {
  const size = box.getSize(new Vector3())
  const segments = size.clone().divideScalar(FACE_SIZE).ceil()
  const center = box.getCenter(new Vector3())
  const geometry = new BoxGeometry(size.x, size.y, size.z, segments.x, segments.y, segments.z)
  return createDrawable(geometry.translate(center.x, center.y, center.z), color)
}

export function createCylinder(start: Vector3, end: Vector3, radius: number, color: number): Drawable {
  const axis = end.clone().sub(start)
  const center = start.clone().lerp(end, 0.5)
  const geometry = new CylinderGeometry(radius, radius, axis.length(), 20, Math.ceil(axis.length() / (4 * FACE_SIZE)))
  geometry.applyQuaternion(new Quaternion().setFromUnitVectors(new Vector3(0, 1, 0), axis.normalize()))
  return createDrawable(geometry.translate(center.x, center.y, center.z), color)
}
