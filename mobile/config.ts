/** Returns the URL of the directory that holds the demonstration clips. app.config.ts validates it at build time. */
export function getVideoBaseUrl(): string {
  const videoBaseUrl = process.env.EXPO_PUBLIC_VIDEO_BASE_URL
  if (!videoBaseUrl) throw new Error('EXPO_PUBLIC_VIDEO_BASE_URL was not set when this bundle was built.')
  return videoBaseUrl
}
