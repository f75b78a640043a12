import { mapValues, pick } from 'es-toolkit'

import { extendPose, getLimbMode, type LimbMode } from '@/media/renderer/authoring/pose'
import type {
  Animation,
  ArmPose,
  BodyPart,
  HandShape,
  Keyframe,
  LegPose,
  Pose,
  Solvable,
  Space,
} from '@/media/renderer/authoring/types'
import { FRAME_RATE, STANDING_PELVIS_HEIGHT } from '@/media/renderer/dimensions'

export const LIMB_NAMES = ['leftLeg', 'rightLeg', 'leftArm', 'rightArm'] as const
export type LimbName = (typeof LIMB_NAMES)[number]

export type TorsoChannel = keyof ReturnType<typeof getTorsoFields>
export type TorsoValues = Record<TorsoChannel, number>
export type LimbValues = ReturnType<typeof getLimbValues>

/** A limb's pose with defaults applied. `values` are interpolated; differing `vectors` blend two solutions. */
export interface LimbGoal {
  mode: LimbMode
  space: Space
  shape: HandShape
  arc: number | undefined
  values: LimbValues
  vectors: Pick<ArmPose, 'upper' | 'lower' | 'pole' | 'palm' | 'fingers'>
}

interface PinGoal {
  part: BodyPart
  axis: 'x' | 'y' | 'z'
  value: number
}

/** A keyframe merged with its base pose, with times rounded to whole frames. */
export interface KeyframeGoal {
  torso: TorsoValues
  freeChannels: TorsoChannel[]
  limbs: Record<LimbName, LimbGoal>
  pins: PinGoal[]
  hipFlex: number | undefined
  isBalanced: boolean
  isAirborne: boolean
  hop: number
  transitionFrameCount: number
  holdFrameCount: number
}

const LATERAL_CHANNELS = ['x', 'sideBend', 'twist', 'yaw', 'spineSideBend', 'spineTwist', 'neckSideBend', 'neckTwist']
const INSTEP_PITCH = 165

type PelvisChannel = 'x' | 'y' | 'z' | 'pitch' | 'sideBend' | 'twist' | 'yaw'
type SpineChannel = `${'spine' | 'neck'}${'Flex' | 'SideBend' | 'Twist'}`

function getTorsoFields({ pelvis, spine, neck }: Pose, jump?: number): Record<PelvisChannel | SpineChannel, Solvable> {
  return {
    x: pelvis?.x ?? 0,
    y: jump === undefined ? (pelvis?.y ?? STANDING_PELVIS_HEIGHT) : STANDING_PELVIS_HEIGHT + jump,
    z: pelvis?.z ?? 0,
    pitch: pelvis?.pitch ?? 0,
    sideBend: pelvis?.sideBend ?? 0,
    twist: pelvis?.twist ?? 0,
    yaw: pelvis?.yaw ?? 0,
    spineFlex: spine?.flex ?? 0,
    spineSideBend: spine?.sideBend ?? 0,
    spineTwist: spine?.twist ?? 0,
    neckFlex: neck?.flex ?? 0,
    neckSideBend: neck?.sideBend ?? 0,
    neckTwist: neck?.twist ?? 0,
  }
}

type AngleChannel = 'flex' | 'abduct' | 'rotate' | 'bend' | 'yaw' | 'pitch' | 'roll' | 'pronate' | 'wrist' | 'ankle'
type OffsetChannel = 'x' | 'y' | 'z' | 'lift' | 'shrug' | 'protract'

/** `bendWeight` is 1 where `bend` is declared, and 0 where a target alone determines it. */
function getLimbValues(limb: ArmPose & LegPose): Record<AngleChannel | OffsetChannel | 'bendWeight', number> {
  const [surfaceX, surfaceZ] = limb.floor ?? limb.joint ?? [0, 0]
  const [x, y, z] = limb.target ?? [surfaceX, limb.height ?? 0, surfaceZ]
  return {
    x,
    y,
    z,
    flex: limb.flex ?? 0,
    abduct: limb.abduct ?? 0,
    rotate: limb.rotate ?? 0,
    bend: limb.bend ?? 0,
    bendWeight: limb.bend === undefined ? 0 : 1,
    lift: limb.lift ?? 0,
    yaw: limb.yaw ?? 0,
    pitch: limb.pitch ?? (limb.joint ? INSTEP_PITCH : 0),
    roll: limb.roll ?? 0,
    pronate: limb.pronate ?? 0,
    wrist: limb.wrist ?? 0,
    ankle: limb.ankle ?? 0,
    shrug: limb.shrug ?? 0,
    protract: limb.protract ?? 0,
  }
}

function createLimbGoal(limb: ArmPose & LegPose = {}): LimbGoal {
  const mode = getLimbMode(limb) ?? 'angles'
  return {
    mode,
    space: limb.space ?? 'world',
    shape: limb.shape ?? (mode === 'planted' ? 'flat' : 'relaxed'),
    arc: limb.arc,
    values: getLimbValues(limb),
    vectors: pick(limb, ['upper', 'lower', 'pole', 'palm', 'fingers']),
  }
}

function createPinGoals({ pins = {} }: Pose): PinGoal[] {
  return Object.entries(pins).flatMap(([part, pin]) =>
    (['x', 'y', 'z'] as const).flatMap(axis => {
      const value = pin[axis]
      return value === undefined ? [] : [{ part: part as BodyPart, axis, value }]
    }),
  )
}

export function mapLimbs<Value>(getValue: (name: LimbName) => Value): Record<LimbName, Value> {
  return {
    leftLeg: getValue('leftLeg'),
    rightLeg: getValue('rightLeg'),
    leftArm: getValue('leftArm'),
    rightArm: getValue('rightArm'),
  }
}

function createKeyframeGoal(base: Pose, keyframe: Keyframe): KeyframeGoal {
  const pose = extendPose(base, keyframe)
  const fields = getTorsoFields(pose, keyframe.jump)
  return {
    torso: mapValues(fields, field => (typeof field === 'number' ? field : field.near)),
    freeChannels: (Object.keys(fields) as TorsoChannel[]).filter(channel => typeof fields[channel] !== 'number'),
    limbs: mapLimbs(name => createLimbGoal(pose[name])),
    pins: createPinGoals(pose),
    hipFlex: pose.hipFlex,
    isBalanced: pose.isBalanced ?? false,
    isAirborne: keyframe.jump !== undefined,
    hop: keyframe.hop ?? 0,
    transitionFrameCount: Math.max(1, Math.round(keyframe.duration * FRAME_RATE)),
    holdFrameCount: Math.round((keyframe.hold ?? 0) * FRAME_RATE),
  }
}

function swapSide<Name extends LimbName | BodyPart>(name: Name): Name {
  return name.replace(/^(left|right)/, side => (side === 'left' ? 'right' : 'left')) as Name
}

function mirrorGoal(goal: KeyframeGoal): KeyframeGoal {
  return {
    ...goal,
    torso: mapValues(goal.torso, (value, channel) => (LATERAL_CHANNELS.includes(channel) ? -value : value)),
    limbs: mapLimbs(name => goal.limbs[swapSide(name)]),
    pins: goal.pins.map(({ part, axis, value }) => ({
      part: swapSide(part),
      axis,
      value: axis === 'x' ? -value : value,
    })),
  }
}

export function createKeyframeGoals(animation: Animation): KeyframeGoal[] {
  const goals = animation.keyframes.map(keyframe => createKeyframeGoal(animation.base, keyframe))
  return animation.isAlternating ? [...goals, ...goals.map(mirrorGoal)] : goals
}

/** Whether the limb's end has a position to reach, as opposed to angles or directions. */
export function hasTarget(goal: LimbGoal): boolean {
  return goal.mode !== 'angles' && goal.mode !== 'direction'
}

export function isOnSurface({ mode }: LimbGoal): boolean {
  return mode === 'planted' || mode === 'joint'
}
