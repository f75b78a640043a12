import { execSync } from 'node:child_process'

import express from 'express'

import { startVideoServer } from '@/dev/video-server/video-server'

const appPort = Number(process.argv[2])
const videoPort = appPort + 1

// A production build of the dev entry: the app as users get it, with the stand-ins that a browser needs.
execSync('npm exec -w dev -- expo export --platform web', {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_VIDEO_PORT: String(videoPort) },
})
await startVideoServer(videoPort)
express().use(express.static('dev/dist')).listen(appPort, '127.0.0.1')
