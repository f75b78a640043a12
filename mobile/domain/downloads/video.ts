/** The demonstration clip of an exercise. */
export type Video = {
  exerciseId: string
  videoKey: string
  /** The size when the app was built. The hosted file may differ. */
  expectedBytes: number
}

/** The name of a clip, on the host and on the device. */
export function getVideoFileName(videoKey: string): string {
  return `${videoKey}.mp4`
}

export function getVideoUrl(videoBaseUrl: string, videoKey: string): string {
  return `${videoBaseUrl.replace(/\/+$/, '')}/${getVideoFileName(videoKey)}`
}
