import { afterEach, describe, expect, it, vi } from 'vitest'

function loadConfig(videoBaseUrl: string | undefined) {
  vi.resetModules()
  vi.stubEnv('EXPO_PUBLIC_VIDEO_BASE_URL', videoBaseUrl)
  return import('@/app.config')
}

afterEach(() => {
  vi.unstubAllEnvs()
})

describe('app.config.ts', () => {
  it('names the variable and the guide when the video base URL is missing', async () => {
    await expect(loadConfig(undefined)).rejects.toThrow(
      /^EXPO_PUBLIC_VIDEO_BASE_URL must be .* but is not set\. See docs\/releasing\.md/,
    )
  })

  it.each(['http://videos.example', 'videos.example', 'https://'])('rejects the video base URL %s', async url => {
    await expect(loadConfig(url)).rejects.toThrow(`but is "${url}"`)
  })

  it('accepts an HTTPS video base URL', async () => {
    await expect(loadConfig('https://videos.example/v1')).resolves.toMatchObject({ default: { name: 'Freshreps' } })
  })
})
