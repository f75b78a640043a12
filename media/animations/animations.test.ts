import { groupBy, omit } from 'es-toolkit'
import { describe, expect, test } from 'vitest'

import { checkAnimation } from '@/media/renderer/checks/check-animation'
import { createKeyframeGoals } from '@/media/renderer/kinematics/goals'
import { loadAnimations } from '@/media/renderer/load-animations'
import { builtInExercises } from '@/mobile/catalog'

const animations = await loadAnimations()

function findDuplicates(getKey) {
  const groups = Object.values(groupBy(animations, getKey))
  return groups.filter(group => group.length > 1).map(group => group.map(({ id }) => id))
}

test('every animation id is a catalog id', () => {
  const catalogIds = builtInExercises.map(({ id }) => id)
  expect(animations.map(({ id }) => id).filter(id => !catalogIds.includes(id))).toEqual([])
})

test('no two animations have the same id', () => {
  expect(findDuplicates(({ id }) => id)).toEqual([])
})

test('no two animations have the same poses and props', () => {
  const listPoses = animation =>
    createKeyframeGoals(animation).map(goal => omit(goal, ['transitionFrameCount', 'holdFrameCount']))
  expect(findDuplicates(animation => JSON.stringify([listPoses(animation), animation.props]))).toEqual([])
})

describe('passes every check', () => {
  test.each(animations)('$id', animation => {
    expect(checkAnimation(animation)).toEqual([])
  })
})
