// Lengths are in centimetres, angles in degrees and times in seconds. docs/media.md is the authoring guide.

/** [x, y, z]. In a limb, x is mirrored for the right side, so that positive x is always outward. */
export type Vector = readonly [number, number, number]

/** [x, z] on a horizontal surface, with x mirrored as in `Vector`. */
type SurfacePoint = readonly [number, number]

/** A number is exact. `near(value)` is an initial estimate, which the solver changes to satisfy the contacts. */
export type Solvable = number | { near: number }

/** The frame of a limb's vectors. `thigh`, `shin` and `foot` are those on the limb's own side. */
export type Space =
  | 'world'
  | 'pelvis'
  | 'chest'
  | 'head'
  | 'thigh'
  | 'shin'
  | 'foot'
  | 'oppositeThigh'
  | 'oppositeShin'
  | 'oppositeFoot'
  | 'oppositeUpperArm'
  | 'oppositeHand'

export type HandShape = 'flat' | 'relaxed' | 'fist'
export type Side = 'left' | 'right'

interface LimbPose {
  /** Angles mode: swings the limb forward (90 is horizontal, 180 overhead) or, when negative, backward. */
  flex?: number
  /** Angles mode: swings the limb outward or, when negative, across the body. */
  abduct?: number
  /** Angles mode: external (positive) or internal rotation about the upper segment. */
  rotate?: number
  /** Elbow or knee flexion; 0 is straight. With a target, the solver moves the torso to obtain this angle. */
  bend?: number
  /** Direction mode: direction of the upper arm or thigh in `space`. */
  upper?: Vector
  /** Direction mode: direction of the forearm or shin in `space`. The limb is straight without it. */
  lower?: Vector
  /** Target mode: position of the wrist or ankle in `space`. */
  target?: Vector
  /** Frame of `upper`, `lower`, `target`, `palm` and `fingers`. The default is `world`. */
  space?: Space
  /** Planted mode: the point under the wrist of a flat palm, or under the ankle of a flat foot. */
  floor?: SurfacePoint
  /** Joint mode: the point under a supporting elbow or knee. */
  joint?: SurfacePoint
  /** Planted and joint modes: height of the supporting surface. */
  height?: number
  /** Planted and joint modes: gap between the hand or foot and the surface. */
  lift?: number
  /** Turns the fingers or toes outward: from +z when planted, and at the wrist or ankle when free. */
  yaw?: number
  /** Planted mode: peak height of the step into this keyframe. 0 slides. The default depends on the distance. */
  arc?: number
  /** Direction in which the elbow (chest space) or knee (pelvis space) points, where the default is wrong. */
  pole?: Vector
}

export interface ArmPose extends LimbPose {
  /** Forearm rotation. With the elbow bent at the side, 0 is thumb up, 90 palm down and -90 palm up. */
  pronate?: number
  /** Bends the wrist toward the palm or, when negative, toward the back of the hand. */
  wrist?: number
  /** Direction that the palm faces in `space`. It replaces `pronate`. */
  palm?: Vector
  /** Direction of the fingers in `space`. It requires `palm`. */
  fingers?: Vector
  shape?: HandShape
  /** Raises the shoulder toward the ear, from -3 to 7 cm. */
  shrug?: number
  /** Moves the shoulder forward or, when negative, backward, from -5 to 5 cm. */
  protract?: number
}

export interface LegPose extends LimbPose {
  /** Free foot: points the toes (up to 60) or, when negative, pulls them toward the shin. */
  ankle?: number
  /** Planted and joint modes: 0 is flat, 35 on the ball, 75 on tucked toes, 165 on the instep, -30 on the heel. */
  pitch?: number
  /** Rolls the foot onto its outer (positive) or inner edge. */
  roll?: number
}

interface PelvisPose {
  /** Position of the midpoint between the hip joints. */
  x?: Solvable
  y?: Solvable
  z?: Solvable
  /** Leans forward: 90 is face down with the head toward +z, and -90 face up with the head toward -z. */
  pitch?: Solvable
  /** Leans toward the figure's left. */
  sideBend?: Solvable
  /** Turns left about the body's long axis. With `pitch` 90, a `twist` of 90 lies on the right side. */
  twist?: Solvable
  /** Turns left about the vertical axis. */
  yaw?: Solvable
}

interface SpinePose {
  /** Rounds forward or, when negative, arches. */
  flex?: Solvable
  /** Bends toward the figure's left. */
  sideBend?: Solvable
  /** Turns toward the figure's left. */
  twist?: Solvable
}

export type BodyPart =
  | 'hips'
  | 'belly'
  | 'chest'
  | 'head'
  | `${Side}${'Shoulder' | 'UpperArm' | 'Elbow' | 'Forearm' | 'Hand' | 'Thigh' | 'Knee' | 'Shin' | 'Foot'}`

/** World coordinates, not mirrored: `y` is the height of the part's underside, and `x` and `z` locate its centre. */
export type Pins = Partial<Record<BodyPart, { x?: number; y?: number; z?: number }>>

export interface Pose {
  pelvis?: PelvisPose
  spine?: SpinePose
  neck?: SpinePose
  arms?: ArmPose
  leftArm?: ArmPose
  rightArm?: ArmPose
  legs?: LegPose
  leftLeg?: LegPose
  rightLeg?: LegPose
  /** Positions that the solver satisfies by changing the `near` values. They replace all inherited pins. */
  pins?: Pins
  /** Solves `pelvis.pitch`, where it is `near`, for this angle to the supporting thighs. 0 is a straight body line. */
  hipFlex?: number
  /** Solves `pelvis.x` and `pelvis.z`, where they are `near`, to put the centre of mass over the planted feet. */
  isBalanced?: boolean
}

export interface Keyframe extends Pose {
  /** Time of the transition from the previous keyframe into this one. */
  duration: number
  /** Pause at this keyframe. The figure breathes during a pause of 1.5 s or more. */
  hold?: number
  /** Makes this keyframe the apex of a jump, with the pelvis this far above its standing height. */
  jump?: number
  /** Makes the transition into this keyframe a hop of this height. Planted hands stay planted. */
  hop?: number
}

export type Muscle =
  | 'chest'
  | 'frontDeltoids'
  | 'sideDeltoids'
  | 'rearDeltoids'
  | 'biceps'
  | 'triceps'
  | 'forearms'
  | 'trapezius'
  | 'upperBack'
  | 'latissimus'
  | 'erectors'
  | 'abdominals'
  | 'obliques'
  | 'glutes'
  | 'hipFlexors'
  | 'adductors'
  | 'abductors'
  | 'quadriceps'
  | 'hamstrings'
  | 'calves'
  | 'shins'
  | 'neck'

/** A body attachment, or the world position of a fixed anchor. */
export type BandPoint = `${Side}${'Hand' | 'Foot' | 'Knee' | 'Ankle'}` | 'hips' | Vector

export type Prop =
  /** The wall's surface is the plane where `axis` equals `position`. It faces the origin. */
  | { kind: 'wall'; axis: 'x' | 'z'; position: number }
  /** `x` and `z` locate the centre, and `axis` is that of the long side. */
  | { kind: 'bench'; axis: 'x' | 'z'; x: number; z: number }
  | { kind: 'bar' }
  /** `shared` is one dumbbell between both hands, along the direction of the thumbs. */
  | { kind: 'dumbbells'; hands: Side | 'both' | 'shared' }
  | { kind: 'band'; path: readonly BandPoint[] }

/** Azimuth 0 views from +z, 90 from +x (the figure's left) and 180 from -z. Elevation is above the horizon. */
export interface CameraAngle {
  azimuth: number
  elevation: number
  /** Frames a square of `size` around the world position `center`, instead of the whole figure. */
  closeUp?: { center: Vector; size: number }
}

export interface Animation {
  /** The catalog id. */
  id: string
  muscles: readonly (Muscle | `${Side}.${Muscle}`)[]
  camera: CameraAngle
  props?: readonly Prop[]
  base: Pose
  /** Each keyframe overrides `base`, not its predecessor. The last one leads back to the first. */
  keyframes: readonly Keyframe[]
  /** Appends the mirror image of `keyframes`. */
  isAlternating?: boolean
  /** Exempts a movement that glides over the floor from the sliding check. */
  isSliding?: boolean
  /** Index of the poster's keyframe. The default is the keyframe that differs most from the first. */
  posterIndex?: number
}
