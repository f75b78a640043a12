import { spawn } from 'node:child_process'
import { networkInterfaces } from 'node:os'

import { startVideoServer } from '@/dev/video-server/video-server'

const APP_PORT = 8081
const VIDEO_PORT = 8090

const videoServer = await startVideoServer(VIDEO_PORT)
const phoneUrls = Object.values(networkInterfaces())
  .flatMap(addresses => addresses ?? [])
  .filter(({ family, internal }) => family === 'IPv4' && !internal)
  .map(({ address }) => `exp://${address}:${APP_PORT}`)

console.log(`
Freshreps
  Browser  http://localhost:${APP_PORT} (one tab, at phone size)
  Phone    ${phoneUrls.join(' or ') || 'Connect this computer to a network for an address'}, in Expo Go for SDK 57 (expo.dev/go)
`)

const metro = spawn(`expo start dev --port ${APP_PORT}`, {
  shell: true,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_DEV_VIDEO_PORT: String(VIDEO_PORT),
    // Without a terminal there is no display for the debugger window either.
    ...(process.stdout.isTTY ? {} : { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' }),
  },
})
metro.on('exit', exitCode => {
  videoServer.close()
  process.exit(exitCode ?? 1)
})
