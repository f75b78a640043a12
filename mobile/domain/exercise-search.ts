import { deburr } from 'es-toolkit'

import type { Exercise } from '@/mobile/domain/exercise'

type NameIndex = {
  /** The words of the name, joined: "kneepushup". */
  joinedName: string
  /** `joinedName` and its plurals. */
  nameForms: string[]
  /** Each run of adjacent words, joined, and its plurals, each after a space: " knee knees … pushup pushups …". */
  wordRuns: string
}

/** Indexing is most of the cost of a search, so it happens once for each exercise, not once for each keystroke. */
const nameIndexCache = new WeakMap<Exercise, NameIndex>()

/** Ignores case, accents and punctuation. */
function splitWords(text: string): string[] {
  return deburr(text)
    .toLowerCase()
    .replace(/['‘’]/g, '')
    .split(/[\s\-‐‑–—_.,:;!?()/+&"“”]+/)
    .filter(word => word !== '')
}

/** `word` and every spelling that its English plural can have. A wrong spelling is harmless: it is never shown. */
function listWordForms(word: string): string[] {
  const forms = [word, `${word}s`, `${word}es`]
  if (word.endsWith('y')) forms.push(`${word.slice(0, -1)}ies`)
  if (word.endsWith('f')) forms.push(`${word.slice(0, -1)}ves`)
  return forms
}

function createNameIndex(name: string): NameIndex {
  const words = splitWords(name)
  const runs = words.flatMap((_, start) =>
    words.slice(start).map((_, offset) => words.slice(start, start + offset + 1)),
  )
  const joinedName = words.join('')
  return {
    joinedName,
    nameForms: listWordForms(joinedName),
    wordRuns: ` ${runs.flatMap(run => listWordForms(run.join(''))).join(' ')}`,
  }
}

function getNameIndex(exercise: Exercise): NameIndex {
  const nameIndex = nameIndexCache.get(exercise) ?? createNameIndex(exercise.name)
  nameIndexCache.set(exercise, nameIndex)
  return nameIndex
}

/**
 * The exercises whose names match `query`, best match first. Equally good matches keep their order.
 * Case, accents, hyphens, spaces, plurals and word order are ignored.
 */
export function searchExercises(exercises: readonly Exercise[], query: string): Exercise[] {
  const queryWords = splitWords(query)
  if (queryWords.length === 0) return [...exercises]

  const joinedQuery = queryWords.join('')
  const matchersByRank: ((nameIndex: NameIndex) => boolean)[] = [
    ({ nameForms }) => nameForms.includes(joinedQuery),
    ({ joinedName }) => joinedName.startsWith(joinedQuery),
    ({ wordRuns }) => wordRuns.includes(` ${joinedQuery}`),
    ({ wordRuns }) => queryWords.every(word => wordRuns.includes(` ${word}`)),
    ({ joinedName }) => joinedName.includes(joinedQuery),
  ]
  const ranks = exercises.map(getNameIndex).map(nameIndex => matchersByRank.findIndex(isMatch => isMatch(nameIndex)))
  return matchersByRank.flatMap((_, rank) => exercises.filter((_, index) => ranks[index] === rank))
}
