import { getCurrentDurationMs, getCurrentStep, type PlaybackState } from '@/mobile/domain/playback/playback-state'
import { isWorkStep } from '@/mobile/domain/routine'

export const CUES = ['countdown', 'work', 'rest', 'switch_sides', 'finish'] as const
export type Cue = (typeof CUES)[number]

export type ScheduledCue = { cue: Cue; offsetMs: number }

const COUNTDOWN_LEAD_MS = 3000
const MIN_COUNTDOWN_STEP_MS = 4000

/** The cues of the current step, by ascending offset from its start. No two have the same offset. */
export function listStepCues(state: PlaybackState): ScheduledCue[] {
  const step = getCurrentStep(state)
  const durationMs = getCurrentDurationMs(state)
  const countdownOffsetMs = durationMs - COUNTDOWN_LEAD_MS
  const cues: ScheduledCue[] = []

  if (step) cues.push({ cue: isWorkStep(step) ? 'work' : 'rest', offsetMs: 0 })
  if (step?.exercise?.isPerSide) cues.push({ cue: 'switch_sides', offsetMs: durationMs / 2 })
  if (durationMs >= MIN_COUNTDOWN_STEP_MS && !cues.some(({ offsetMs }) => offsetMs === countdownOffsetMs)) {
    cues.push({ cue: 'countdown', offsetMs: countdownOffsetMs })
  }
  return cues.sort((first, second) => first.offsetMs - second.offsetMs)
}
