import type { VideoPlayerStatus } from 'expo-video'
import { useEffect, useMemo } from 'react'

type StatusListener = (event: { status: VideoPlayerStatus }) => void

/** Stays `loading`, like a player whose server hangs, until a test calls `setStatus`. */
class FakeVideoPlayer {
  status: VideoPlayerStatus = 'loading'
  playing = false
  isReleased = false
  private listeners = new Set<StatusListener>()

  constructor(readonly uri: string) {}

  play() {
    this.playing = true
  }

  pause() {
    this.playing = false
  }

  addListener(_eventName: 'statusChange', listener: StatusListener) {
    this.listeners.add(listener)
    return { remove: () => this.listeners.delete(listener) }
  }

  setStatus(status: VideoPlayerStatus) {
    this.status = status
    this.listeners.forEach(listener => listener({ status }))
  }
}

/** Every player that the app has created, oldest first. Each one stands for a request of its `uri`. */
export const videoPlayers: FakeVideoPlayer[] = []

export function useVideoPlayer(uri: string, configure: (player: FakeVideoPlayer) => void) {
  const player = useMemo(() => {
    const newPlayer = new FakeVideoPlayer(uri)
    configure(newPlayer)
    return newPlayer
  }, [uri, configure])

  useEffect(() => {
    videoPlayers.push(player)
    return () => void Object.assign(player, { isReleased: true, playing: false })
  }, [player])

  return player
}

export function VideoView() {
  return null
}
