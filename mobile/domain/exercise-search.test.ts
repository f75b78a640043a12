import { describe, expect, it } from 'vitest'

import { searchExercises } from '@/mobile/domain/exercise-search'
import { createExercise } from '@/test/support/factories'

function searchNames(names: string[], query: string) {
  const exercises = names.map(name => createExercise({ id: name, name }))
  return searchExercises(exercises, query).map(exercise => exercise.name)
}

describe('searchExercises', () => {
  it.each(['pushup', 'Push up', 'push-ups', 'PUSHUPS', ' push – up ', 'pus'])('finds Push-Up with "%s"', query => {
    expect(searchNames(['Pull-Up', 'Push-Up', 'Squat'], query)).toEqual(['Push-Up'])
  })

  it.each([
    ['crunches', 'Bicycle Crunch'],
    ['presses', 'Palm Press'],
    ['chest flies', 'Standing Chest Fly'],
    ['calves', 'Calf Raise'],
    ['lunges with twists', 'Lunge with Twist'],
    ['pushups to row', 'Push-Up to Row'],
  ])('matches the plural "%s" to %s', (query, name) => {
    expect(searchNames([name, 'Squat'], query)).toEqual([name])
  })

  it('matches a singular query to a plural name', () => {
    expect(searchNames(['Arm Circles', 'Squat'], 'arm circle')).toEqual(['Arm Circles'])
  })

  it('does not shorten a query that only looks plural', () => {
    expect(searchNames(['Crab Walk', 'Tabletop Hip Lift'], 'abs')).toEqual([])
  })

  it.each([
    ['plie', 'Plié Squat'],
    ['plié', 'Plie Squat'],
  ])('ignores accents when matching "%s" to %s', (query, name) => {
    expect(searchNames([name, 'Squat'], query)).toEqual([name])
  })

  it.each(["child's pose", 'child’s', 'childspose'])('ignores the apostrophe in "%s"', query => {
    expect(searchNames(["Child's Pose", 'Camel Pose'], query)).toEqual(["Child's Pose"])
  })

  it('ignores word order', () => {
    expect(searchNames(['Jump Squat', 'Squat'], 'squat jump')).toEqual(['Jump Squat'])
  })

  it('finds a name in another script', () => {
    expect(searchNames(['Приседания', 'Squat'], 'присед')).toEqual(['Приседания'])
  })

  it('ranks the exact name, then a prefix, then a phrase, then separate words, then part of a word', () => {
    const rankedNames = ['Side Plank', 'Side Plank Hip Dip', 'Knee Side Plank', 'Plank to Side', 'Poolside Plank']
    expect(searchNames([...rankedNames].reverse(), 'side plank')).toEqual(rankedNames)
  })

  it('ranks the exact name first for a plural query', () => {
    expect(searchNames(['Archer Push-Up', 'Push-Up'], 'push-ups')).toEqual(['Push-Up', 'Archer Push-Up'])
  })

  it('keeps the order of equally good matches', () => {
    expect(searchNames(['Sumo Squat', 'Jump Squat'], 'squat')).toEqual(['Sumo Squat', 'Jump Squat'])
  })

  it.each(['', '  ', '-'])('returns every exercise for the query "%s"', query => {
    expect(searchNames(['Squat', 'Crunch'], query)).toEqual(['Squat', 'Crunch'])
  })
})
