import { expect, it } from 'vitest'

import { formatBytes } from '@/mobile/ui/text/format-bytes'

it.each([
  [1, '1 KB'],
  [84_200, '85 KB'],
  [999_500, '1.0 MB'],
  [28_440_000, '28.4 MB'],
])('formats %i bytes as %s', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected)
})
