import { describe, expect, it } from 'vitest'

import { isCompleteMp4 } from '@/mobile/domain/downloads/mp4'
import { FAKE_CLIP } from '@/test/support/fake-video-storage'

describe('isCompleteMp4', () => {
  it('accepts whole ftyp, moov and mdat boxes', () => {
    expect(isCompleteMp4(FAKE_CLIP)).toBe(true)
  })

  it.each([
    ['an empty file', new Uint8Array()],
    ['a web page', Buffer.from('<!doctype html><title>Hotel Wi-Fi</title>')],
    ['a file of zeros', new Uint8Array(1000)],
    ['a file that ends inside a box', FAKE_CLIP.subarray(0, -1)],
    ['a file that ends before its samples', FAKE_CLIP.subarray(0, FAKE_CLIP.indexOf('mdat') - 4)],
  ])('rejects %s', (_description, content) => {
    expect(isCompleteMp4(content)).toBe(false)
  })
})
