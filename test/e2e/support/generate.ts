import { expect, type Page } from '@playwright/test'

import { clickButton, getButton } from '@/test/e2e/support/app'

export type WorkoutOptions = {
  /** Labels of focus and equipment chips. */
  chips?: string[]
  /** Labels of a level, goal or timer style. */
  choices?: string[]
  /** Labels of switches to toggle. */
  switches?: string[]
  /** Values by slider label: Time, Work, Rest, Exercises between rests, Block size, Rounds. */
  sliders?: Record<string, number>
}

/** Clicks the slider near `value`, then corrects it with the − and + buttons. */
async function setSlider(page: Page, label: string, value: number): Promise<void> {
  const slider = page.getByRole('slider', { name: label, exact: true })
  if (!(await slider.isVisible())) await clickButton(page, 'Timing')
  const readNumber = async (attribute: string) => Number(await slider.getAttribute(attribute))
  const [min, max] = [await readNumber('aria-valuemin'), await readNumber('aria-valuemax')]
  const { width, height } = (await slider.boundingBox())!
  await slider.click({ position: { x: 10 + ((width - 20) * (value - min)) / (max - min), y: height / 2 } })

  const difference = value - (await readNumber('aria-valuenow'))
  for (let clickCount = 0; clickCount < Math.abs(difference); clickCount++) {
    await clickButton(page, `${difference > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`)
  }
  await expect(slider).toHaveAttribute('aria-valuenow', String(value))
}

export async function setWorkoutOptions(page: Page, options: WorkoutOptions): Promise<void> {
  for (const name of options.chips ?? []) await page.getByRole('checkbox', { name, exact: true }).click()
  for (const name of options.choices ?? []) await page.getByRole('radio', { name, exact: true }).click()
  for (const name of options.switches ?? []) await page.getByRole('switch', { name, exact: true }).click()
  for (const [label, value] of Object.entries(options.sliders ?? {})) await setSlider(page, label, value)
}

/** From the Generate tab to Preview. */
export async function generateWorkout(page: Page, options: WorkoutOptions = {}): Promise<void> {
  await setWorkoutOptions(page, options)
  await clickButton(page, 'Generate')
  await expect(getButton(page, 'Start')).toBeVisible()
}

/** The shortest workout: two 10-second steps with no rest. */
export const SHORT_WORKOUT: WorkoutOptions = {
  chips: ['Legs'],
  choices: ['Repeating Blocks'],
  sliders: { 'Block size': 2, Rounds: 1, Work: 10, Rest: 0 },
}
