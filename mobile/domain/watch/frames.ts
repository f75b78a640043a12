import { chunk, range } from 'es-toolkit'

// A frame is the line "<messageId> <index> <count>" followed by a part of the message's text.
// The Swift counterpart is targets/watch/Core/Frames.swift.

/** At most 48,000 bytes of UTF-8. WatchConnectivity rejects a message of more than about 64 KB. */
const MAX_FRAME_CODE_POINTS = 12_000
const FRAME_HEADER_PATTERN = /^(\S+) (\d+) (\d+)\n/

export type AssembledMessage = { messageId: string; text: string }

export function splitIntoFrames(messageId: string, text: string): string[] {
  const parts = chunk([...text], MAX_FRAME_CODE_POINTS)
  return parts.map((codePoints, index) => `${messageId} ${index} ${parts.length}\n${codePoints.join('')}`)
}

export function getFrameMessageId(frame: string): string | undefined {
  return FRAME_HEADER_PATTERN.exec(frame)?.[1]
}

/** Returns a function that takes frames in any order, and returns a message when its last frame is added. */
export function createFrameAssembler(): (frame: string) => AssembledMessage | null {
  const partsByMessageId = new Map<string, Map<number, string>>()

  return frame => {
    const [header, messageId, index, count] = FRAME_HEADER_PATTERN.exec(frame) ?? []
    if (header === undefined || messageId === undefined) return null

    const parts = partsByMessageId.get(messageId) ?? new Map<number, string>()
    partsByMessageId.set(messageId, parts.set(Number(index), frame.slice(header.length)))
    if (parts.size < Number(count)) return null

    partsByMessageId.delete(messageId)
    const orderedParts = range(parts.size).map(partIndex => parts.get(partIndex))
    return { messageId, text: orderedParts.join('') }
  }
}
