import { Matrix3, Matrix4, Vector3 } from 'three'

import { FOOT, LIMB_DIMENSIONS, SPINE_JOINTS } from '@/media/renderer/dimensions'
import { type DistanceGrid, sampleGrid, sampleGridNormal } from '@/media/renderer/figure/distance-grid'
import type { Mesh } from '@/media/renderer/figure/surface-nets'
import { getToeWeight } from '@/media/renderer/kinematics/extremities'
import type { Limb } from '@/media/renderer/kinematics/limb-chain'
import type { Skeleton, SpineJoint } from '@/media/renderer/kinematics/skeleton'
import {
  clamp,
  createVector,
  getCyclicItem,
  RADIANS_PER_DEGREE,
  readVector,
  smoothStep,
  type Transform,
  transformPoint,
  transformVectors,
  writeVector,
} from '@/media/renderer/math'

/** Where two parts merge. The fillet's `radius` decays to 0 at `extent` from `center`, so that limbs do not fuse. */
export interface Fillet {
  center: Vector3
  radius: number
  extent: number
}

/** The heights at which the torso follows one joint alone. Between them it blends two joints. */
const SKIN_KNOTS: [y: number, joint: SpineJoint][] = [
  [98, 'pelvis'],
  [110, 'lumbar'],
  [122, 'thoracic'],
  [134, 'chest'],
  [149, 'chest'],
  [157, 'neck'],
]
const BREATH_EXPANSION = 0.9
const MINIMUM_SQUARED_GRADIENT = 0.45

export function createPartMatrix({ position, rotation }: Transform, sideSign = 1): Matrix4 {
  return new Matrix4().compose(position, rotation, new Vector3(sideSign, 1, 1))
}

/** Maps the upright figure's coordinates to the world, as `joint` carries them. */
export function createSpineMatrix(skeleton: Skeleton, joint: SpineJoint): Matrix4 {
  return createPartMatrix(skeleton.spine[joint]).multiply(
    new Matrix4().makeTranslation(createVector(SPINE_JOINTS[joint]).negate()),
  )
}

export function getShoulderDisplacement(skeleton: Skeleton, arm: Limb): Vector3 {
  const restPosition = transformPoint(skeleton.spine.chest, createVector(LIMB_DIMENSIONS.arm.rootOffset, arm.sideSign))
  return arm.upper.position.clone().sub(restPosition)
}

/** Returns a copy of `mesh` in which `deform` has modified each vertex. */
function deformMesh(mesh: Mesh, deform: (position: Vector3, normal: Vector3) => void): Mesh {
  const positions = new Float32Array(mesh.positions.length)
  const normals = new Float32Array(mesh.normals.length)
  const position = new Vector3()
  const normal = new Vector3()
  for (let offset = 0; offset < positions.length; offset += 3) {
    deform(readVector(mesh.positions, offset, position), readVector(mesh.normals, offset, normal))
    writeVector(positions, offset, position)
    writeVector(normals, offset, normal)
  }
  return { positions, normals, indices: mesh.indices }
}

/** `matrix` must not scale, except by mirroring. */
export function transformMesh({ positions, normals, indices }: Mesh, matrix: Matrix4): Mesh {
  return {
    positions: transformVectors(positions, matrix),
    normals: transformVectors(normals, matrix.clone().setPosition(0, 0, 0)),
    indices,
  }
}

export function bendShoe(mesh: Mesh, toeAngle: number): Mesh {
  if (toeAngle === 0) return mesh
  const ball = createVector(FOOT.ball)
  const axis = new Vector3(1, 0, 0)
  return deformMesh(mesh, (position, normal) => {
    const angle = -toeAngle * RADIANS_PER_DEGREE * getToeWeight(position.z)
    if (angle === 0) return
    position.sub(ball).applyAxisAngle(axis, angle).add(ball)
    normal.applyAxisAngle(axis, angle)
  })
}

function findKnotInterval(y: number): number {
  return clamp(
    SKIN_KNOTS.findLastIndex(knot => knot[0] <= y),
    0,
    SKIN_KNOTS.length - 2,
  )
}

/** Linear blend skinning along the spine, plus the movement of the shoulder girdle and the breath. */
export function skinTorso(mesh: Mesh, skeleton: Skeleton, breath: number): Mesh {
  const knots = SKIN_KNOTS.map(([y, joint]) => {
    const matrix = createSpineMatrix(skeleton, joint)
    return { y, matrix, rotation: new Matrix3().setFromMatrix4(matrix) }
  })
  const leftDisplacement = getShoulderDisplacement(skeleton, skeleton.limbs.leftArm)
  const rightDisplacement = getShoulderDisplacement(skeleton, skeleton.limbs.rightArm)
  const scratch = new Vector3()
  let lower = getCyclicItem(knots, 0)
  let upper = getCyclicItem(knots, 1)
  return deformMesh(mesh, (position, normal) => {
    const { x, y } = position
    // Consecutive vertices are mostly in the same interval.
    if (y < lower.y || y > upper.y) {
      const index = findKnotInterval(y)
      lower = getCyclicItem(knots, index)
      upper = getCyclicItem(knots, index + 1)
    }
    const weight = clamp((y - lower.y) / (upper.y - lower.y), 0, 1)
    position.addScaledVector(normal, BREATH_EXPANSION * breath * smoothStep(102, 118, y) * smoothStep(146, 132, y))
    scratch.copy(position).applyMatrix4(upper.matrix)
    position.applyMatrix4(lower.matrix).lerp(scratch, weight)
    position.addScaledVector(
      x > 0 ? leftDisplacement : rightDisplacement,
      smoothStep(3, 17, Math.abs(x)) * smoothStep(118, 142, y),
    )
    scratch.copy(normal).applyMatrix3(upper.rotation)
    normal.applyMatrix3(lower.rotation).lerp(scratch, weight)
  })
}

/**
 * Moves the vertices of `mesh`, in place, onto its smooth union with the neighbouring part, whose distance field is
 * `grid` placed by `matrix`. Applied to both parts, it closes the joint at any angle without loss of volume.
 */
export function applyFillet(mesh: Mesh, grid: DistanceGrid, matrix: Matrix4, fillet: Fillet): void {
  const inverse = matrix.clone().invert()
  const rotation = new Matrix3().setFromMatrix4(matrix)
  const [position, local, normal, neighborNormal] = [new Vector3(), new Vector3(), new Vector3(), new Vector3()]
  for (let offset = 0; offset < mesh.positions.length; offset += 3) {
    const squaredDistance = readVector(mesh.positions, offset, position).distanceToSquared(fillet.center)
    if (squaredDistance >= fillet.extent ** 2) continue
    const radius = fillet.radius * smoothStep(fillet.extent, fillet.extent * 0.45, Math.sqrt(squaredDistance))
    local.copy(position).applyMatrix4(inverse)
    const distance = sampleGrid(grid, local.x, local.y, local.z)
    if (Math.abs(distance) >= radius) continue
    sampleGridNormal(grid, local, neighborNormal).applyMatrix3(rotation)
    readVector(mesh.normals, offset, normal).lerp(neighborNormal, 0.5 - distance / (2 * radius))
    const depth = (radius - Math.abs(distance)) ** 2 / (4 * radius)
    position.addScaledVector(normal, depth / Math.max(normal.lengthSq(), MINIMUM_SQUARED_GRADIENT))
    writeVector(mesh.positions, offset, position)
    writeVector(mesh.normals, offset, normal.normalize())
  }
}
