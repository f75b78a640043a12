import { memoize } from 'es-toolkit'
import type { Matrix4 } from 'three'

import type { Animation, Side } from '@/media/renderer/authoring/types'
import {
  applyFillet,
  bendShoe,
  createPartMatrix,
  createSpineMatrix,
  type Fillet,
  getShoulderDisplacement,
  skinTorso,
  transformMesh,
} from '@/media/renderer/figure/deformation'
import type { DistanceGrid } from '@/media/renderer/figure/distance-grid'
import type { FigureModel } from '@/media/renderer/figure/model'
import { paintMuscles } from '@/media/renderer/figure/muscles'
import type { ShapeName } from '@/media/renderer/figure/shapes'
import type { Mesh } from '@/media/renderer/figure/surface-nets'
import type { Limb } from '@/media/renderer/kinematics/limb-chain'
import type { Skeleton } from '@/media/renderer/kinematics/skeleton'
import type { Transform } from '@/media/renderer/math'
import { COLORS, type Drawable, type Paint } from '@/media/renderer/scene/drawable'

export interface Figure {
  model: FigureModel
  getPaint: Record<Side, (shape: ShapeName) => Paint>
}

interface PosedPart extends Drawable {
  grid: DistanceGrid
  matrix: Matrix4
}

const LIMB_PARTS = {
  arm: {
    upper: 'upperArm',
    lower: 'forearm',
    rootFillet: { radius: 4, extent: 15 },
    hingeFillet: { radius: 1, extent: 9 },
  },
  leg: {
    upper: 'thigh',
    lower: 'shin',
    rootFillet: { radius: 2.6, extent: 22 },
    hingeFillet: { radius: 1.2, extent: 12 },
  },
} as const

const SECONDARY_COLORS: Partial<Record<ShapeName, number>> = { head: COLORS.hair, shoe: COLORS.shoe }

export function createFigure(model: FigureModel, muscles: Animation['muscles']): Figure {
  const createPaint = (shape: ShapeName, side: Side): Paint => ({
    primaryColor: shape === 'shoe' ? COLORS.sole : COLORS.skin,
    secondaryColor: SECONDARY_COLORS[shape] ?? COLORS.shorts,
    exposure: model[shape].exposure,
    material: model[shape].material,
    ...paintMuscles(model[shape].mesh, muscles, shape, side),
  })
  return {
    model,
    getPaint: {
      left: memoize((shape: ShapeName) => createPaint(shape, 'left')),
      right: memoize((shape: ShapeName) => createPaint(shape, 'right')),
    },
  }
}

function poseRigidPart(
  figure: Figure,
  shape: ShapeName,
  transform: Transform,
  sideSign: number,
  mesh: Mesh = figure.model[shape].mesh,
): PosedPart {
  const matrix = createPartMatrix(transform, sideSign)
  const paint = figure.getPaint[sideSign > 0 ? 'left' : 'right'](shape)
  return { mesh: transformMesh(mesh, matrix), paint, isMirrored: sideSign < 0, grid: figure.model[shape].grid, matrix }
}

function joinParts(first: PosedPart, second: PosedPart, fillet: Fillet): void {
  applyFillet(first.mesh, second.grid, second.matrix, fillet)
  applyFillet(second.mesh, first.grid, first.matrix, fillet)
}

/** Returns the rigid placement that approximates the skinned torso around the root of `limb`. */
function getTorsoMatrix(skeleton: Skeleton, limb: Limb): Matrix4 {
  if (limb.kind === 'leg') return createSpineMatrix(skeleton, 'pelvis')
  const matrix = createSpineMatrix(skeleton, 'chest')
  return matrix.clone().makeTranslation(getShoulderDisplacement(skeleton, limb).multiplyScalar(0.9)).multiply(matrix)
}

function poseLimb(figure: Figure, skeleton: Skeleton, limb: Limb, torso: Drawable): Drawable[] {
  const parts = LIMB_PARTS[limb.kind]
  const upper = poseRigidPart(figure, parts.upper, limb.upper, limb.sideSign)
  const lower = poseRigidPart(figure, parts.lower, limb.lower, limb.sideSign)
  const end =
    limb.kind === 'arm'
      ? poseRigidPart(figure, `${limb.shape}Hand`, limb.end, limb.sideSign)
      : poseRigidPart(figure, 'shoe', limb.end, limb.sideSign, bendShoe(figure.model.shoe.mesh, limb.toeAngle))
  const torsoPart = { ...torso, grid: figure.model.torso.grid, matrix: getTorsoMatrix(skeleton, limb) }
  joinParts(torsoPart, upper, { ...parts.rootFillet, center: limb.upper.position })
  joinParts(upper, lower, { ...parts.hingeFillet, center: limb.lower.position })
  return [upper, lower, end]
}

export function poseFigure(figure: Figure, skeleton: Skeleton, breath: number): Drawable[] {
  const torso = {
    mesh: skinTorso(figure.model.torso.mesh, skeleton, breath),
    paint: figure.getPaint.left('torso'),
    isMirrored: false,
  }
  const limbs = Object.values(skeleton.limbs).flatMap(limb => poseLimb(figure, skeleton, limb, torso))
  return [poseRigidPart(figure, 'head', skeleton.spine.head, 1), ...limbs, torso]
}
