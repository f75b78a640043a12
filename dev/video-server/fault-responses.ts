import { readFile } from 'node:fs/promises'
import { setTimeout as sleep } from 'node:timers/promises'

import type { Response } from 'express'

import type { VideoFault } from '@/dev/video-server/faults'

const THROTTLE_CHUNK_COUNT = 20
const THROTTLE_INTERVAL_MS = 400
const LOGIN_PAGE = '<!doctype html><title>Hotel Wi-Fi</title><h1>Sign in to continue</h1>'

type SendResponse = (response: Response, clipPath: string) => void | Promise<void>

/** How the server answers a request for an existing clip. Only `none` honours a Range header. */
export const FAULT_RESPONSES: Record<VideoFault, SendResponse> = {
  none: (response, clipPath) => response.sendFile(clipPath, { dotfiles: 'allow' }),
  throttle: sendThrottled,
  not_found: response => void response.sendStatus(404),
  drop: sendHalfAndDisconnect,
  hang: () => undefined,
  login_page: response => void response.type('html').send(LOGIN_PAGE),
}

/** Every clip takes the same time, whatever its size. */
async function sendThrottled(response: Response, clipPath: string): Promise<void> {
  const clip = await readFile(clipPath)
  const chunkBytes = Math.ceil(clip.length / THROTTLE_CHUNK_COUNT)
  writeClipHeaders(response, clip)
  for (let offset = 0; offset < clip.length && !response.destroyed; offset += chunkBytes) {
    response.write(clip.subarray(offset, offset + chunkBytes))
    await sleep(THROTTLE_INTERVAL_MS)
  }
  response.end()
}

async function sendHalfAndDisconnect(response: Response, clipPath: string): Promise<void> {
  const clip = await readFile(clipPath)
  writeClipHeaders(response, clip)
  response.write(clip.subarray(0, Math.floor(clip.length / 2)), () => response.destroy())
}

function writeClipHeaders(response: Response, clip: Buffer): void {
  response.writeHead(200, { 'Content-Type': 'video/mp4', 'Content-Length': clip.length })
}
