import type { Animation, Muscle, Side } from '@/media/renderer/authoring/types'
import { createEllipsoid, type DistanceField } from '@/media/renderer/figure/distance-fields'
import type { ShapeName } from '@/media/renderer/figure/shapes'
import { mapVertices, type Mesh } from '@/media/renderer/figure/surface-nets'
import { readFloat, smoothStep } from '@/media/renderer/math'

/** For each vertex: the distance to the nearest highlighted muscle, and 0 (its edge or a groove) to 1 (its belly). */
export interface MusclePaint {
  muscleDistance: Float32Array
  muscleRelief: Float32Array
}

const NO_MUSCLE_DISTANCE = 5

/** The skin inside these volumes is highlighted. Each volume is one muscle head of the left side. */
const MUSCLE_VOLUMES: Record<Muscle, Partial<Record<ShapeName, DistanceField[]>>> = {
  chest: { torso: [createEllipsoid([7.8, 137, 9], [10.2, 7.2, 8.5], { yPerX: 0.16 })] },
  frontDeltoids: {
    upperArm: [createEllipsoid([1, -2.5, 3], [7.5, 10.5, 6.8])],
    torso: [createEllipsoid([19.5, 146, 2], [5, 5.5, 6.5])],
  },
  sideDeltoids: {
    upperArm: [createEllipsoid([1.5, -2.5, 0], [8, 11.5, 8.5], { yPerX: -0.35 })],
    torso: [createEllipsoid([20, 147, -1.8], [5, 5.5, 7.5])],
  },
  rearDeltoids: {
    upperArm: [createEllipsoid([1, -2.5, -3], [7.5, 10, 6.8])],
    torso: [createEllipsoid([19.5, 145, -6], [5, 6, 6.5])],
  },
  biceps: { upperArm: [createEllipsoid([0, -18, 4.2], [5, 9, 4.6])] },
  triceps: {
    upperArm: [createEllipsoid([2.6, -16, -3.4], [3.8, 9.5, 4.6]), createEllipsoid([-1.8, -17, -3.8], [3.8, 10, 4.2])],
  },
  forearms: {
    forearm: [createEllipsoid([0, -10, 3], [5.4, 10.5, 4.2]), createEllipsoid([0, -11, -3], [5.4, 10, 4.2])],
  },
  trapezius: {
    torso: [
      createEllipsoid([6, 149.5, -5], [11, 5.6, 7.5], { yPerX: -0.4 }),
      createEllipsoid([1, 139, -11], [6.5, 14, 5], { xPerY: 0.15 }),
    ],
  },
  upperBack: {
    torso: [
      createEllipsoid([3.5, 136, -11.5], [5.5, 10.5, 5.5], { yPerX: -0.4 }),
      createEllipsoid([11.5, 137.5, -10], [6, 6.8, 6], { yPerX: 0.3 }),
    ],
  },
  latissimus: { torso: [createEllipsoid([11, 124, -6], [8, 14.5, 8], { xPerY: 0.36 })] },
  erectors: { torso: [createEllipsoid([3, 116, -8.5], [4.4, 15, 5.5])] },
  abdominals: {
    torso: [
      createEllipsoid([3.3, 124.7, 10.5], [4.1, 4, 5]),
      createEllipsoid([3.3, 118, 10], [4.1, 4.2, 5]),
      createEllipsoid([3, 110, 9.5], [3.9, 5.8, 5]),
    ],
  },
  obliques: { torso: [createEllipsoid([12, 115, 4], [5.6, 11.5, 8], { yPerX: 0.3 })] },
  glutes: {
    torso: [createEllipsoid([8.5, 91, -7], [10.5, 12.5, 10])],
    thigh: [createEllipsoid([0.5, 1, -6], [10.5, 10.5, 8.5])],
  },
  hipFlexors: {
    torso: [createEllipsoid([8.5, 97, 7.5], [4.6, 8, 5], { xPerY: 0.25 })],
    thigh: [createEllipsoid([0, -3, 7.5], [5, 12, 5], { xPerY: 0.15 })],
  },
  adductors: { thigh: [createEllipsoid([-7, -17, 0.5], [5, 16.5, 7.5])] },
  abductors: {
    torso: [createEllipsoid([15, 94, -2], [6, 10, 8])],
    thigh: [createEllipsoid([7, -1, -1], [6, 13, 7.8])],
  },
  quadriceps: {
    thigh: [
      createEllipsoid([0, -20, 7.5], [5.8, 18.5, 6.6]),
      createEllipsoid([6, -22, 2.8], [5.8, 17.2, 6.6]),
      createEllipsoid([-4, -29, 3.6], [5, 10.8, 5.8]),
    ],
  },
  hamstrings: {
    thigh: [createEllipsoid([3.8, -23, -5.6], [5.8, 16.5, 5.8]), createEllipsoid([-3.2, -23, -6], [5.2, 16.5, 5.4])],
  },
  calves: {
    shin: [createEllipsoid([2.9, -15, -4], [4.4, 12, 5.2]), createEllipsoid([-2.7, -16, -4.2], [4.4, 13, 5.2])],
  },
  shins: { shin: [createEllipsoid([1.8, -19, 3], [4, 14.5, 3.6])] },
  neck: {
    torso: [
      createEllipsoid([4.6, 155, 0.5], [3.8, 7.5, 4.2], { xPerY: 0.2, zPerY: -0.4 }),
      createEllipsoid([2.6, 156, -6], [4, 7, 3.8]),
    ],
  },
}

function listVolumes(muscles: Animation['muscles'], shape: ShapeName, side: Side): DistanceField[] {
  return (Object.keys(MUSCLE_VOLUMES) as Muscle[])
    .filter(muscle => muscles.includes(muscle) || muscles.includes(`${side}.${muscle}`))
    .flatMap(muscle => MUSCLE_VOLUMES[muscle][shape] ?? [])
}

/** The torso has both sides' muscles, whatever `side` is. */
export function paintMuscles(mesh: Mesh, muscles: Animation['muscles'], shape: ShapeName, side: Side): MusclePaint {
  const mirrorVolume =
    (volume: DistanceField): DistanceField =>
    (x, y, z) =>
      volume(-x, y, z)
  const volumes =
    shape === 'torso'
      ? [...listVolumes(muscles, shape, 'left'), ...listVolumes(muscles, shape, 'right').map(mirrorVolume)]
      : listVolumes(muscles, shape, side)
  const muscleDistance = mapVertices(mesh, ({ x, y, z }) =>
    volumes.reduce((distance, volume) => Math.min(distance, volume(x, y, z)), NO_MUSCLE_DISTANCE),
  )
  const muscleRelief = mapVertices(mesh, ({ x, y, z }, _normal, index) => {
    if (readFloat(muscleDistance, index) > 1) return 0
    const [nearest = NO_MUSCLE_DISTANCE, second = NO_MUSCLE_DISTANCE] = volumes
      .map(volume => volume(x, y, z))
      .sort((first, other) => first - other)
    return smoothStep(-0.3, 1, second - nearest) * (0.55 + 0.45 * smoothStep(0, -1.4, nearest))
  })
  return { muscleDistance, muscleRelief }
}
