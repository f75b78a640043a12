import { EventEmitter, once } from 'node:events'
import { existsSync } from 'node:fs'
import type { Server } from 'node:http'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

import express from 'express'
import { z } from 'zod'

import { FAULT_RESPONSES } from '@/dev/video-server/fault-responses'
import { VIDEO_FAULTS, type VideoFault } from '@/dev/video-server/faults'

const VIDEO_DIRECTORY = fileURLToPath(new URL('../../media/videos', import.meta.url))

/**
 * Serves the clips at `/clients/<clientId>/<videoKey>.mp4` on every interface, so that a phone can reach them.
 * `POST /clients/<clientId>/fault/<fault>` selects a fault for that client alone.
 */
export async function startVideoServer(port: number, videoDirectory = VIDEO_DIRECTORY): Promise<Server> {
  const faultsByClientId = new Map<string, VideoFault>()
  /** Emits the id of a client whose fault has changed. */
  const faultChanges = new EventEmitter().setMaxListeners(0)
  const app = express()

  app.use((_request, response, next) => {
    response.set({
      'Access-Control-Allow-Origin': '*',
      'Cross-Origin-Resource-Policy': 'cross-origin',
      // A cached clip would hide a fault.
      'Cache-Control': 'no-store',
    })
    next()
  })

  app.post('/clients/:clientId/fault/:fault', (request, response) => {
    const fault = z.enum(VIDEO_FAULTS).safeParse(request.params.fault)
    if (!fault.success) return response.status(400).send(`fault must be one of: ${VIDEO_FAULTS.join(', ')}.`)
    faultsByClientId.set(request.params.clientId, fault.data)
    faultChanges.emit(request.params.clientId)
    return response.sendStatus(204)
  })

  app.get('/clients/:clientId/:videoKey.mp4', (request, response) => {
    // Express decodes parameters, so `videoKey` can contain path separators.
    const clipPath = path.join(videoDirectory, `${path.basename(request.params.videoKey)}.mp4`)
    if (!existsSync(clipPath)) return response.sendStatus(404)

    const { clientId } = request.params
    const fault = faultsByClientId.get(clientId) ?? 'none'
    // Chromium makes a new request for a clip wait for the one that hangs, so that one must end with the fault.
    if (fault === 'hang') faultChanges.once(clientId, () => response.destroy())
    return FAULT_RESPONSES[fault](response, clipPath)
  })

  const server = app.listen(port)
  await once(server, 'listening')
  return server
}
