import type { Keyframe, Pose } from '@/media/renderer/authoring/types'

/** Returns a loop that eases from `start` into `stretch`, holds it and releases. `start` defaults to the base pose. */
export function createStretchKeyframes(stretch: Pose, start: Pose = {}): Keyframe[] {
  return [
    { ...start, duration: 1.3, hold: 0.3 },
    { ...stretch, duration: 1.3, hold: 3.2 },
  ]
}
