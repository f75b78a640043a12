import type { LucideIcon } from 'lucide-react-native'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'

export type RoutineAction = 'rename' | 'export' | 'delete'

/** The actions of a saved routine, in the order of its menu and of its swipe buttons. */
export const ROUTINE_ACTIONS: { action: RoutineAction; label: string; icon: LucideIcon; tone: 'accent' | 'danger' }[] =
  [
    { action: 'rename', label: 'Rename', icon: Pencil, tone: 'accent' },
    { action: 'export', label: 'Export', icon: Share, tone: 'accent' },
    { action: 'delete', label: 'Delete', icon: Trash, tone: 'danger' },
  ]
