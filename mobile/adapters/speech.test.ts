import * as Speech from 'expo-speech'
import { beforeEach, expect, test, vi } from 'vitest'

import { createSpeechAdapter } from '@/mobile/adapters/speech'

vi.mock('expo-speech', () => ({ speak: vi.fn(), stop: vi.fn(async () => undefined) }))

beforeEach(() => vi.clearAllMocks())

test('text is spoken in English', async () => {
  createSpeechAdapter().speak('Push-Up, 40 seconds.')
  await vi.waitFor(() => expect(Speech.speak).toHaveBeenCalledWith('Push-Up, 40 seconds.', { language: 'en' }))
})

test('an utterance replaces the one in progress', async () => {
  createSpeechAdapter().speak('Rest.')
  await vi.waitFor(() => expect(Speech.stop).toHaveBeenCalledBefore(vi.mocked(Speech.speak)))
})
