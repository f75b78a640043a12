import { type Difficulty, type Equipment, type Exercise, FOCUS_AREAS, type FocusArea } from '@/mobile/domain/exercise'
import type { Goal, TimerStyle } from '@/mobile/domain/generator-settings'
import type { Routine } from '@/mobile/domain/routine'

export const FOCUS_AREA_LABELS: Record<FocusArea, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  arms: 'Arms',
  core: 'Core',
  glutes: 'Glutes',
  legs: 'Legs',
}

export const DIFFICULTY_LABELS: Record<Difficulty, string> = { 1: 'Beginner', 2: 'Intermediate', 3: 'Advanced' }

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  dumbbells: 'Dumbbells',
  pullup_bar: 'Pull-up bar',
  resistance_band: 'Resistance band',
  bench: 'Bench',
}

export const GOAL_LABELS: Record<Goal, string> = {
  general: 'General Fitness',
  fatburn: 'Fat Burn',
  strength: 'Strength/Power',
}

export const TIMER_STYLE_LABELS: Record<TimerStyle, string> = {
  standard: 'Standard',
  pyramid: 'Pyramid',
  blocks: 'Repeating Blocks',
  addon: 'Add-On',
  addon_takeaway: 'Add-On + Take Away',
}

export const STRETCH_STYLE_LABELS = { hold: 'Hold', move: 'Move' } as const

export const REMOVED_EXERCISE_LABEL = 'Removed exercise'

export function isFullBody(focusAreas: readonly FocusArea[]): boolean {
  return FOCUS_AREAS.every(area => focusAreas.includes(area))
}

/** The name of a saved routine, or the focus of a draft, such as "Core + Legs". */
export function getRoutineTitle({ name, settings }: Pick<Routine, 'name' | 'settings'>): string {
  if (name !== null) return name
  if (isFullBody(settings.focusAreas)) return 'Full body'
  return FOCUS_AREAS.filter(area => settings.focusAreas.includes(area))
    .map(area => FOCUS_AREA_LABELS[area])
    .join(' + ')
}

/** For example "Back · Glutes · Hold · Each side". */
export function describeExercise(exercise: Exercise): string {
  return [
    ...exercise.focusAreas.map(area => FOCUS_AREA_LABELS[area]),
    ...(exercise.stretchStyle ? [STRETCH_STYLE_LABELS[exercise.stretchStyle]] : []),
    ...(exercise.isPerSide ? ['Each side'] : []),
  ].join(' · ')
}
