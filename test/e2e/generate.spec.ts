import { expect, test } from '@playwright/test'

import { builtInExercises } from '@/mobile/catalog'
import { clickButton, openApp } from '@/test/e2e/support/app'
import { generateWorkout } from '@/test/e2e/support/generate'
import { readSteps, setCustomTime } from '@/test/e2e/support/preview'

async function readTotalSec(page) {
  const label = await page.getByRole('group', { name: /^Total / }).getAttribute('aria-label')
  const [minutes, seconds] = label.replace('Total ', '').split(':').map(Number)
  return minutes * 60 + seconds
}

test.beforeEach(({ page }) => openApp(page))

test('a 10-minute beginner core and legs workout has only matching exercises and fits the time', async ({ page }) => {
  await generateWorkout(page, {
    chips: ['Core', 'Legs'],
    choices: ['Beginner', 'Standard'],
    sliders: { Time: 10, Work: 40, Rest: 20, 'Exercises between rests': 1 },
  })

  const steps = await readSteps(page)
  expect(steps).toHaveLength(10)
  for (const { name } of steps) {
    const exercise = builtInExercises.find(entry => entry.name === name)
    expect(exercise).toMatchObject({ difficulty: 1, equipment: [] })
    expect(exercise.focusAreas.join()).toMatch(/core|legs/)
  }
  expect(await readTotalSec(page)).toBe(580)
})

test('a 20-minute pyramid lasts 20 minutes', async ({ page }) => {
  await generateWorkout(page, { choices: ['Pyramid'], sliders: { Time: 20 } })
  expect(await readTotalSec(page)).toBe(1200)
})

test('every round of repeating blocks gets the full duration', async ({ page }) => {
  await generateWorkout(page, { choices: ['Repeating Blocks'], sliders: { 'Block size': 4, Rounds: 3, Work: 30 } })
  expect((await readSteps(page)).map(step => step.duration)).toEqual(Array(12).fill('30 seconds'))
})

test('generating twice with the same inputs gives different exercises', async ({ page }) => {
  await generateWorkout(page)
  const firstNames = (await readSteps(page)).map(step => step.name)
  await clickButton(page, 'Back')
  await generateWorkout(page)
  const secondNames = (await readSteps(page)).map(step => step.name)
  expect(secondNames.filter(name => firstNames.includes(name))).toEqual([])
})

test('the last draft survives a reload, with its edits', async ({ page }) => {
  await generateWorkout(page)
  await setCustomTime(page, 2, 90)
  const steps = await readSteps(page)
  await openApp(page)
  await clickButton(page, 'Open last workout')
  expect(await readSteps(page)).toEqual(steps)
})

test('dragging the step sheet down closes it', async ({ page }) => {
  await generateWorkout(page)
  await clickButton(page, /^Step 1,/)
  await page.getByRole('dialog').getByRole('heading').hover()
  await page.mouse.down()
  await page.mouse.move(100, 820, { steps: 10 })
  await page.mouse.up()
  await expect(page.getByRole('dialog')).toBeHidden()
})
