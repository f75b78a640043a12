import type { Exercise } from '@/mobile/domain/exercise'

/** Removes case, accents, spaces and punctuation. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s\-‐‑–—'’.,()]/g, '')
}

export function searchExercises(exercises: readonly Exercise[], query: string): Exercise[] {
  const normalizedQuery = normalizeSearchText(query)
  return exercises.filter(exercise => normalizeSearchText(exercise.name).includes(normalizedQuery))
}
