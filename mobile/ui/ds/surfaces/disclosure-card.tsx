import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { type PropsWithChildren, type ReactNode, useState } from 'react'

import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { RowCard } from '@/mobile/ui/ds/surfaces/card'
import { rowStyles, RowText } from '@/mobile/ui/ds/surfaces/list-row'

type DisclosureCardProps = PropsWithChildren<{ label: string; summary: string }>

/** A card that collapses to a one-line summary. */
export function DisclosureCard({ label, summary, children }: DisclosureCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false)
  const Icon = isExpanded ? ChevronUp : ChevronDown
  return (
    <RowCard>
      <Touchable
        label={label}
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}
      >
        <RowText label={label} description={summary} />
        <Icon size={20} color={theme.colors.textSecondary} />
      </Touchable>
      {isExpanded && children}
    </RowCard>
  )
}
