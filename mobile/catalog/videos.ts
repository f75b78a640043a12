import { builtInExercises } from '@/mobile/catalog'
import videoSizes from '@/mobile/catalog/video-sizes.json'
import type { Video } from '@/mobile/domain/downloads/video'

const bytesByVideoKey: Record<string, number> = videoSizes

/** `expectedBytes` is 0 for a new exercise until `npm run media` has rendered its clip. */
export const builtInVideos: Video[] = builtInExercises.flatMap(({ id, videoKey }) =>
  videoKey === null ? [] : [{ exerciseId: id, videoKey, expectedBytes: bytesByVideoKey[videoKey] ?? 0 }],
)
