import type { Page } from '@playwright/test'

export type PlayedTone = { name: string; atMs: number }

/** Records each tone that the browser starts to play. Call it before the app opens. */
export async function recordTones(page: Page): Promise<PlayedTone[]> {
  const tones: PlayedTone[] = []
  await page.exposeFunction('reportTone', (tone: PlayedTone) => tones.push(tone))
  await page.addInitScript(`
    const play = HTMLAudioElement.prototype.play
    HTMLAudioElement.prototype.play = function () {
      reportTone({ name: decodeURIComponent(this.src).match(/tones\\/([a-z_]+)/)[1], atMs: performance.now() })
      return play.call(this)
    }
  `)
  return tones
}
