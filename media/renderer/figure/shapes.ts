import type { HandShape, Vector } from '@/media/renderer/authoring/types'
import {
  createCapsule,
  createEllipsoid,
  createLoft,
  createSymmetric,
  createUnion,
  type DistanceField,
  smoothMax,
  smoothMin,
} from '@/media/renderer/figure/distance-fields'
import { smoothStep } from '@/media/renderer/math'

/** A body segment in its joint's frame (the torso in the upright figure's frame), modelled for the left side. */
export interface Shape {
  field: DistanceField
  /** Negative where the surface has its secondary colour: shorts, hair or the shoe's upper. */
  material: DistanceField
  bounds: readonly [minimum: Vector, maximum: Vector]
  cellSize: number
}

const BARE_SKIN: DistanceField = () => 1

const torsoHalf = createUnion(
  createLoft(
    [
      [93.5, 13.5, 7.2, 9],
      [99, 15.2, 8.8, 9.8],
      [105, 14.3, 9.3, 8.6],
      [112, 13.4, 9.6, 7.8],
      [120, 14.5, 10.4, 9],
      [129, 16.3, 11, 10.8],
      [137, 17.2, 10, 11.8],
      [142.5, 16.8, 7.8, 11.2],
    ],
    8.5,
    7.5,
  ),
  [createEllipsoid([6.6, 94, -4.2], [8.2, 10, 7.8]), 2],
  [createEllipsoid([7.6, 136.8, 6.6], [9.8, 7.8, 4], { yPerX: 0.16, zPerX: -0.24, zPerY: -0.3 }), 1.4],
  [createCapsule([2, 150.5, -4], [16, 145, -1.8], 4, 3.4), 3],
  [createEllipsoid([7.8, 136.5, -7.5], [7, 10, 4.6]), 2],
  [createEllipsoid([10.5, 130, -4], [6, 14, 5.6], { xPerY: 0.25 }), 1.5],
  [
    createUnion(
      createEllipsoid([3, 124.5, 8.7], [3.6, 3.4, 2.4]),
      [createEllipsoid([3, 118, 8.2], [3.5, 3.6, 2.4]), 0.4],
      [createEllipsoid([2.7, 110, 7.6], [3.4, 5.2, 2.4]), 0.4],
    ),
    1.2,
  ],
  [createCapsule([0, 148, -2.5], [0, 160.8, -1], 5.9, 5.2), 2.2],
)

function getSpinalGrooveDepth(x: number, y: number, z: number): number {
  return z < 0 ? 0.6 * Math.exp((-x * x) / 3) * smoothStep(100, 110, y) * smoothStep(150, 140, y) : 0
}

const face = createSymmetric(
  createUnion(
    createEllipsoid([0, 9.2, 0.8], [7.5, 8.8, 9.5]),
    [createEllipsoid([0, 3.5, 4.2], [5.8, 7.2, 5.7]), 2.5],
    [createCapsule([4.2, 1.8, 1.2], [1.1, -2.2, 7.6], 1.7, 1.8), 2],
  ),
)
const eyeSockets = createSymmetric(createEllipsoid([3.3, 7.1, 11.7], [3, 1.5, 1.7]))
const skull = createUnion(
  (x, y, z) => smoothMax(face(x, y, z), -eyeSockets(x, y, z), 2),
  [createCapsule([0, 7.8, 9.4], [0, 4.1, 10.9], 0.5, 0.95), 1.2],
  [createSymmetric(createEllipsoid([7.4, 6.2, -0.2], [0.9, 2.6, 1.5], { zPerY: -0.2 })), 0.5],
)
const hairVolume = createUnion(createEllipsoid([0, 9.7, 0.4], [8, 9.2, 10]), [
  createEllipsoid([0.5, 15.8, 4], [5.8, 3.6, 6.6]),
  2.5,
])

function sampleHair(x: number, y: number, z: number): number {
  const sideburn = 2.2 * smoothStep(0.8, 1.8, z) * smoothStep(4.2, 2.8, z)
  const hairline = 2.8 + 6.6 * smoothStep(-6.5, -0.5, z) - sideburn + 4 * smoothStep(3.5, 6.5, z)
  return smoothMax(hairVolume(x, y, z), hairline - y, 0.8)
}

const shoeVolume = createUnion(
  createEllipsoid([0, -5, -1.2], [4, 6, 5.6]),
  [createEllipsoid([0, -6.6, 11.5], [5, 3.6, 9.6]), 4],
  [createCapsule([0, -1.8, 0.8], [0, -5.6, 12], 3.6, 2.6), 2],
)

const FINGERS = [
  { x: 2.9, length: 7.4 },
  { x: 0.95, length: 8.2 },
  { x: -1, length: 7.7 },
  { x: -2.8, length: 6.1 },
]
const PHALANX_FRACTIONS = [0.44, 0.31, 0.25]

/** `curl` is in radians for each finger joint. */
const HAND_POSES: Record<HandShape, { curl: number; spread: number; knuckleZ: number; thumb: [Vector, Vector] }> = {
  flat: {
    curl: 0.02,
    spread: 0.3,
    knuckleZ: 1.4,
    thumb: [
      [5.2, -5.5, 1.5],
      [7, -9.3, 1.7],
    ],
  },
  relaxed: {
    curl: 0.3,
    spread: 0.02,
    knuckleZ: 0.5,
    thumb: [
      [4.6, -6, 2.2],
      [4.8, -10, 3.2],
    ],
  },
  fist: {
    curl: 1.35,
    spread: 0.02,
    knuckleZ: 0.5,
    thumb: [
      [4.2, -6, 2.8],
      [1.8, -8.5, 4.6],
    ],
  },
}

function createHand(shape: HandShape): Shape {
  const { curl, spread, knuckleZ, thumb } = HAND_POSES[shape]
  const phalanges = FINGERS.flatMap(({ x, length }) => {
    let end: Vector = [x, -9.2 + Math.abs(x - 0.8) / 4, knuckleZ]
    return PHALANX_FRACTIONS.map((fraction, index) => {
      const start = end
      const angle = curl * (index + 1)
      end = [
        start[0] + x * fraction * spread,
        start[1] - Math.cos(angle) * length * fraction,
        start[2] + Math.sin(angle) * length * fraction,
      ]
      return createCapsule(start, end, 1.02 - index * 0.08, 0.94 - index * 0.08)
    })
  })
  const field = createUnion(
    createEllipsoid([0, 0, 0], [2.55, 3, 2.35]),
    [createEllipsoid([0, -5.8, 0.8], [4.1, 5.2, 1.7]), 2],
    [(x, y, z) => Math.min(...phalanges.map(phalanx => phalanx(x, y, z))), 1],
    [
      createUnion(createCapsule([1.6, -2.5, 0.9], thumb[0], 1.7, 1.2), [
        createCapsule(thumb[0], thumb[1], 1.2, 0.9),
        0.1,
      ]),
      1,
    ],
  )
  return {
    field,
    material: BARE_SKIN,
    bounds: [
      [-6, -20, -4],
      [10, 5, 9],
    ],
    cellSize: 0.55,
  }
}

const torsoVolume = createSymmetric(torsoHalf)

/** The bounds of the torso and limbs leave a margin, because joints sample the distance around them. */
export const SHAPES = {
  torso: {
    field: (x, y, z) => torsoVolume(x, y, z) + getSpinalGrooveDepth(x, y, z),
    material: (_x, y, z) => y - 103.5 + z * 0.12,
    bounds: [
      [-27, 77, -19],
      [27, 169, 18],
    ],
    cellSize: 0.9,
  },
  upperArm: {
    field: createUnion(
      createLoft(
        [
          [-29.5, 3.4, 3.3, 3.4],
          [-24, 3.5, 3.8, 3.9],
          [-16, 4, 4.6, 4.8],
          [-8, 4.4, 4.7, 5],
          [0, 4.1, 4.3, 4.3],
        ],
        3.2,
        3.6,
      ),
      [createEllipsoid([0, -17.5, 1.9], [3.2, 7.8, 3.4]), 0.8],
      [createEllipsoid([0.6, -14.5, -2.2], [3.6, 8.5, 3.4]), 0.8],
      [createEllipsoid([0.5, -4, 0], [5.1, 8.2, 5.6]), 0.8],
    ),
    material: BARE_SKIN,
    bounds: [
      [-12, -37, -12],
      [12, 11, 12],
    ],
    cellSize: 0.85,
  },
  forearm: {
    field: createLoft(
      [
        [-26, 2.2, 2.3, 2.3],
        [-21, 2.3, 2.6, 2.6],
        [-13.5, 3.3, 3.6, 3.5],
        [-6.5, 4, 4.3, 4.1],
        [0, 3.4, 3.4, 3.4],
      ],
      2,
      3.4,
    ),
    material: BARE_SKIN,
    bounds: [
      [-8, -31, -8],
      [8, 7, 8],
    ],
    cellSize: 0.9,
  },
  thigh: {
    field: createUnion(
      createLoft(
        [
          [-43, 4.7, 4.7, 4.5],
          [-38.5, 5.1, 5.3, 4.9],
          [-32, 6.1, 6.6, 5.9],
          [-24, 7.4, 8, 7.4],
          [-15, 8.3, 8.8, 8.6],
          [-7, 8.3, 8.6, 8.8],
          [0, 7.3, 7.4, 8],
        ],
        4.6,
        7.2,
      ),
      [createEllipsoid([-2.3, -32.5, 2.5], [3.6, 7, 3.8]), 1.2],
      [createEllipsoid([3.4, -21.5, 1.4], [4.7, 14.5, 5.6]), 1.2],
      [createEllipsoid([0, -19, 4.8], [4, 15, 4.3]), 1],
    ),
    material: (_x, y) => -20 - y,
    bounds: [
      [-14, -51, -14],
      [14, 13, 14],
    ],
    cellSize: 1.05,
  },
  shin: {
    field: createUnion(
      createLoft(
        [
          [-43, 2.9, 3.1, 3.3],
          [-37, 2.7, 2.9, 3.1],
          [-29, 3.5, 3.2, 4.1],
          [-20, 4.8, 3.7, 6.1],
          [-13, 5.3, 4, 6.8],
          [-5.5, 4.7, 4.3, 5.3],
          [0, 4.6, 4.6, 4.4],
        ],
        3,
        4.5,
      ),
      [createEllipsoid([-1.6, -15, -3], [3.5, 10, 3.8]), 1],
      [createEllipsoid([1.8, -13.5, -2.9], [3.3, 9.2, 3.6]), 1],
      [createEllipsoid([0, -0.8, 2.8], [2.8, 4, 1.8]), 0.8],
    ),
    material: BARE_SKIN,
    bounds: [
      [-9, -48, -11],
      [9, 9, 9],
    ],
    cellSize: 1,
  },
  head: {
    field: (x, y, z) => smoothMin(skull(x, y, z), sampleHair(x, y, z), 0.3),
    material: (x, y, z) => sampleHair(x, y, z) - skull(x, y, z),
    bounds: [
      [-10, -6, -12],
      [10, 22, 14],
    ],
    cellSize: 0.55,
  },
  shoe: {
    field: (x, y, z) => smoothMax(shoeVolume(x, y, z), -8 - y + 0.8 * smoothStep(15, 22, z), 0.8),
    material: (_x, y, z) => -6 - y + 0.8 * smoothStep(10, -3, z),
    bounds: [
      [-7, -10, -9],
      [7, 4, 24],
    ],
    cellSize: 0.75,
  },
  flatHand: createHand('flat'),
  relaxedHand: createHand('relaxed'),
  fistHand: createHand('fist'),
} satisfies Record<string, Shape>

export type ShapeName = keyof typeof SHAPES
