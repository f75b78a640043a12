import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus, VideoView } from 'expo-video'
import { type ReactNode, useEffect } from 'react'
import { AppState, StyleSheet } from 'react-native'

type LoopingVideoProps = {
  uri: string
  isPlaying: boolean
  onStatusChange: (status: VideoPlayerStatus) => void
}

/** Fills its parent with one muted, looping clip. It loads on mount and releases its player on unmount. */
export function LoopingVideo({ uri, isPlaying, onStatusChange }: LoopingVideoProps): ReactNode {
  const player = useVideoPlayer(uri, configurePlayer)

  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => onStatusChange(status))
    // A local file can be ready before the listener is added.
    onStatusChange(player.status)
    return () => subscription.remove()
  }, [player, onStatusChange])

  useEffect(() => {
    if (!isPlaying) return player.pause()
    player.play()
    // The system pauses every player in the background.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') player.play()
    })
    return () => subscription.remove()
  }, [player, isPlaying])

  return (
    <VideoView
      player={player}
      contentFit="contain"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      playsInline
      // Android's default SurfaceView cannot be mirrored, clipped or stacked.
      surfaceType="textureView"
      style={styles.video}
    />
  )
}

function configurePlayer(player: VideoPlayer): void {
  // The default mixing mode stops the user's music, even when the player is muted.
  player.audioMixingMode = 'mixWithOthers'
  player.muted = true
  player.loop = true
  player.allowsExternalPlayback = false
  player.keepScreenOnWhilePlaying = false
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
})
