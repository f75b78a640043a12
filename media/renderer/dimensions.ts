// Centimetres. Body positions are those of the left side of the upright figure: +x left, +y up, +z forward.

export const FRAME_RATE = 30

export const STANDING_PELVIS_HEIGHT = 94

export const SPINE_JOINTS = {
  pelvis: [0, STANDING_PELVIS_HEIGHT, 0],
  lumbar: [0, 104, -2],
  thoracic: [0, 116, -2],
  chest: [0, 128, -3],
  neck: [0, 149, -3],
  head: [0, 159.3, -0.5],
} as const

/** `rootOffset` is relative to the parent joint. The root may leave it by `rootTolerance` to reach a target. */
export const LIMB_DIMENSIONS = {
  arm: { rootOffset: [18.3, 15.8, 1.2], upperLength: 29.5, lowerLength: 26, jointRadius: 3.6, rootTolerance: 3 },
  leg: { rootOffset: [8.8, 0, 0], upperLength: 43, lowerLength: 43, jointRadius: 5, rootTolerance: 1.5 },
} as const

/** Relative to the ankle. */
export const FOOT = { ball: [0, -6.2, 13.5], heel: [0, -4.5, -2.5] } as const

/** `gripCenter` is relative to the wrist: -y toward the fingers, +z out of the palm. */
export const HAND = { plantedWristHeight: 2.7, gripCenter: [0, -8.2, 3] } as const

export const BENCH = { height: 43, length: 115, width: 32, padThickness: 7 } as const

/** The bar is parallel to x, at z = 0. */
export const BAR = { height: 225, length: 120, radius: 1.6 } as const
