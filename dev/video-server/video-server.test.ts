import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { FAKE_CLIP } from '@/test/support/fake-video-storage'
import { afterAll, expect, it } from 'vitest'

import { startVideoServer } from '@/dev/video-server/video-server'

const videoDirectory = mkdtempSync(path.join(tmpdir(), 'video-server-'))
writeFileSync(path.join(videoDirectory, 'squat.mp4'), FAKE_CLIP)
const server = await startVideoServer(0, videoDirectory)

afterAll(() => {
  server.closeAllConnections()
  server.close()
  rmSync(videoDirectory, { recursive: true })
})

function sendRequest(clientPath: string, options?: RequestInit) {
  return fetch(`http://localhost:${(server.address() as AddressInfo).port}/clients/${clientPath}`, options)
}

async function fetchWithFault(fault: string, options?: RequestInit) {
  await sendRequest(`${fault}-client/fault/${fault}`, { method: 'POST' })
  return sendRequest(`${fault}-client/squat.mp4`, options)
}

it('serves a byte range of a clip', async () => {
  const response = await sendRequest('client/squat.mp4', { headers: { Range: 'bytes=4-7' } })
  expect([response.status, await response.text()]).toEqual([206, 'ftyp'])
})

it('returns 404 for an unknown clip', async () => {
  expect((await sendRequest('client/unknown.mp4')).status).toBe(404)
})

it('rejects an unknown fault', async () => {
  expect((await sendRequest('client/fault/unknown', { method: 'POST' })).status).toBe(400)
})

it('applies a fault to one client only', async () => {
  expect((await fetchWithFault('not_found')).status).toBe(404)
  expect((await sendRequest('other-client/squat.mp4')).status).toBe(200)
})

it('drops the connection in the body', async () => {
  const response = await fetchWithFault('drop')
  await expect(response.arrayBuffer()).rejects.toThrow()
})

it('answers with a login page and the status 200', async () => {
  const response = await fetchWithFault('login_page')
  expect([response.status, response.headers.get('Content-Type')]).toEqual([200, 'text/html; charset=utf-8'])
})

it('sends no response while it hangs', async () => {
  await expect(fetchWithFault('hang', { signal: AbortSignal.timeout(300) })).rejects.toMatchObject({
    name: 'TimeoutError',
  })
})
