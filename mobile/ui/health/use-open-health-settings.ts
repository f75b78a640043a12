import { usePorts } from '@/mobile/ui/data/ports-context'
import { showErrorToast } from '@/mobile/ui/ds/feedback/toast'

export function useOpenHealthSettings(): () => void {
  const { health } = usePorts()
  return () => void health.openSettings().catch(() => showErrorToast(`${health.storeName} could not be opened.`))
}
