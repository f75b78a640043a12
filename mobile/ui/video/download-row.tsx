import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Download from 'lucide-react-native/icons/download'
import X from 'lucide-react-native/icons/x'
import type { PropsWithChildren, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { match } from 'ts-pattern'

import type { DownloadSummary, FailureReason } from '@/mobile/domain/downloads/video-download'
import { theme } from '@/mobile/theme/theme'
import { TextButton } from '@/mobile/ui/ds/buttons/buttons'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { useLiveRegion } from '@/mobile/ui/ds/feedback/announcements'
import { ActionRow, rowStyles, RowText } from '@/mobile/ui/ds/surfaces/list-row'
import { BodyStrong, Caption } from '@/mobile/ui/ds/typography/text'
import { formatCount } from '@/mobile/ui/text/format'
import { formatBytes } from '@/mobile/ui/text/format-bytes'
import { useDownloadActions, useDownloadSummary } from '@/mobile/ui/video/use-downloads'

const FAILURE_MESSAGES: Record<FailureReason, string> = {
  network: 'Check your connection.',
  http_error: 'Not available right now. Try later.',
  not_video: 'This Wi-Fi may need you to sign in.',
  low_storage: 'Not enough storage. Free up some space.',
  interrupted: 'It stopped before it finished.',
}

type DownloadRowProps = PropsWithChildren<{ exerciseIds: string[]; label: string }>

/** Starts, cancels and retries the download of some clips. `children` are shown once all of them are ready. */
export function DownloadRow({ exerciseIds, label, children }: DownloadRowProps): ReactNode {
  const summary = useDownloadSummary(exerciseIds)
  const actions = useDownloadActions()
  const start = (): void => actions.start(exerciseIds)
  useLiveRegion(
    summary?.status === 'failed' ? `Download failed. ${FAILURE_MESSAGES[summary.failureReason]}` : undefined,
  )

  return (
    <View style={styles.container}>
      {match(summary)
        .with(undefined, () => null)
        .with({ status: 'none' }, ({ videoCount, readyCount, remainingBytes }) => (
          <ActionRow
            icon={Download}
            label={label}
            description={describeVideos(videoCount - readyCount, remainingBytes)}
            onPress={start}
          />
        ))
        .with({ status: 'downloading' }, downloading => (
          <ProgressRow summary={downloading} onCancel={() => actions.cancel(exerciseIds)} />
        ))
        .with({ status: 'failed' }, ({ videoCount, readyCount, failureReason }) => (
          <View role="alert" aria-live="polite" style={rowStyles.row}>
            <CircleAlert size={22} color={theme.colors.danger} />
            <RowText
              label={readyCount === 0 ? 'Download failed' : `${videoCount - readyCount} of ${videoCount} failed`}
              description={FAILURE_MESSAGES[failureReason]}
            />
            <TextButton label="Retry" onPress={start} />
          </View>
        ))
        .with({ status: 'ready' }, ({ readyCount, readyBytes }) => (
          <View aria-live="polite" style={rowStyles.row}>
            <CircleCheck size={22} color={theme.colors.success} />
            <RowText label="Available offline" description={describeVideos(readyCount, readyBytes)} />
            {children}
          </View>
        ))
        .exhaustive()}
    </View>
  )
}

type ProgressRowProps = { summary: DownloadSummary & { status: 'downloading' }; onCancel: () => void }

function ProgressRow({ summary: { progress, readyCount, videoCount }, onCancel }: ProgressRowProps): ReactNode {
  const percent = Math.floor(progress * 100)
  return (
    <View style={rowStyles.row}>
      <View
        accessible
        role="progressbar"
        aria-label="Download progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.progressText}>
          <BodyStrong>Downloading</BodyStrong>
          <Caption>{videoCount === 1 ? `${percent}%` : `${readyCount} of ${videoCount}`}</Caption>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <IconButton label="Cancel download" icon={X} onPress={onCancel} style={downloadRowStyles.endButton} />
    </View>
  )
}

export function describeVideos(count: number, bytes: number): string {
  return `${formatCount(count, 'video')} · ${formatBytes(bytes)}`
}

export const downloadRowStyles = StyleSheet.create({
  /** Aligns the icon of an `IconButton` with the edge of the row. */
  endButton: { marginRight: -theme.spacing.md },
})

const styles = StyleSheet.create({
  /** The height of the tallest one-line state, so that the content below stays in place. */
  container: { minHeight: 64, justifyContent: 'center' },
  progress: { flex: 1, gap: theme.spacing.sm },
  progressText: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  track: { height: 4, overflow: 'hidden', borderRadius: 2, backgroundColor: theme.colors.track },
  fill: { height: '100%', backgroundColor: theme.colors.accent },
})
