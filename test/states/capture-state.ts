import { AxeBuilder } from '@axe-core/playwright'
import { expect, type Page, test } from '@playwright/test'

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
  { width: 390, height: 844 },
]
const LAYOUT_SETTLE_MS = 400

async function takeScreenshot(page: Page, path: string): Promise<void> {
  await page.waitForTimeout(LAYOUT_SETTLE_MS)
  await page.screenshot({ path, style: '[data-testid="simulator-handle"] { display: none }' })
}

/**
 * The browser has no system text size, so this applies a 200% setting as a phone does: each text grows up to its
 * `maxFontSizeMultiplier`, and not at all without `allowFontScaling`. Returns the function that undoes it.
 */
async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle(() =>
    [...document.querySelectorAll('[dir="auto"], input, textarea')].map(element => {
      // react-native-web drops both props, so they are read from the nearest React fiber that has them.
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))![1]
      while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return
      const props = fiber?.memoizedProps ?? {}
      const scale = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? 2)
      const { fontSize, lineHeight } = getComputedStyle(element)
      const style = { fontSize: `calc(${fontSize} * ${scale})`, lineHeight: `calc(${lineHeight} * ${scale})` }
      return element.animate([style, style], { duration: 1, fill: 'forwards' })
    }),
  )
  return () => animations.evaluate(items => items.forEach(animation => animation.cancel()))
}

async function captureScreenshots(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport)
    await takeScreenshot(page, `screenshots/${viewport.width}x${viewport.height}/${name}.png`)
  }
  const restoreText = await enlargeText(page)
  await takeScreenshot(page, `screenshots/large-text/${name}.png`)
  await restoreText()
}

async function expectNoSeriousViolations(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).exclude('[data-testid="simulator-handle"]').analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`))
  expect.soft(seriousViolations, `axe violations in state "${name}"`).toEqual([])
}

/** Takes screenshots of the current state in the `screenshots` project, and runs axe on it in the other. */
export function captureState(page: Page, name: string): Promise<void> {
  return test.info().project.name === 'screenshots'
    ? captureScreenshots(page, name)
    : expectNoSeriousViolations(page, name)
}
