import { expect, it } from 'vitest'

import { getVideoUrl } from '@/mobile/domain/downloads/video'

it.each(['https://videos.example/v1', 'https://videos.example/v1/'])('resolves a videoKey against %s', baseUrl => {
  expect(getVideoUrl(baseUrl, 'squat')).toBe('https://videos.example/v1/squat.mp4')
})
