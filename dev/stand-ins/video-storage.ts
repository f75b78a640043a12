import { createVideoStorageAdapter } from '@/mobile/adapters/video-storage'
import type { VideoStoragePort } from '@/mobile/ports/video-storage'
import { NativeModules, Platform } from 'react-native'
import { v4 as createUuid } from 'uuid'
import { create } from 'zustand'

import { createBrowserVideoStorage } from '@/dev/stand-ins/browser-video-storage'
import type { VideoFault } from '@/dev/video-server/faults'

/** Identifies this launch to the video server, which keeps a fault for each client. */
const clientId = createUuid()

export const useVideoSimulation = create<{ fault: VideoFault; isStorageLow: boolean }>(() => ({
  fault: 'none',
  isStorageLow: false,
}))

/** The phone uses its file system and the browser uses Cache Storage. Both can simulate low storage. */
export function createDevVideoStorage(): VideoStoragePort {
  const storage = Platform.OS === 'web' ? createBrowserVideoStorage() : createVideoStorageAdapter()
  return {
    ...storage,
    getAvailableBytes: async () => (useVideoSimulation.getState().isStorageLow ? 0 : storage.getAvailableBytes()),
  }
}

/** The video server runs on the host that served the bundle, so a phone reaches it at the same address. */
export function getDevVideoBaseUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_VIDEO_PORT
  if (!port) throw new Error('EXPO_PUBLIC_DEV_VIDEO_PORT is not set. Start the app with `npm run dev`.')
  const bundleUrl = Platform.OS === 'web' ? location.href : NativeModules.SourceCode.getConstants().scriptURL
  return `http://${new URL(bundleUrl).hostname}:${port}/clients/${clientId}`
}

export async function setVideoFault(fault: VideoFault): Promise<void> {
  await fetch(`${getDevVideoBaseUrl()}/fault/${fault}`, { method: 'POST' })
  useVideoSimulation.setState({ fault })
}
