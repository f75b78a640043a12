import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import Bookmark from 'lucide-react-native/icons/bookmark'
import List from 'lucide-react-native/icons/list'
import PersonStanding from 'lucide-react-native/icons/person-standing'
import SquarePlus from 'lucide-react-native/icons/square-plus'
import Zap from 'lucide-react-native/icons/zap'
import type { ReactNode } from 'react'
import { Platform, type Role, StyleSheet, View } from 'react-native'

import { theme } from '@/mobile/theme/theme'
import { Touchable } from '@/mobile/ui/ds/buttons/touchable'
import { ControlText, TONE_COLORS } from '@/mobile/ui/ds/typography/text'
import type { TabRoutes } from '@/mobile/ui/root/routes'

type Tab = { name: keyof TabRoutes; label: string; icon: LucideIcon }

/** In the order of the navigator's screens. */
const TABS: Tab[] = [
  { name: 'Generate', label: 'Generate', icon: Zap },
  { name: 'Exercises', label: 'Exercises', icon: List },
  { name: 'Stretch', label: 'Stretch', icon: PersonStanding },
  { name: 'Saved', label: 'Saved', icon: Bookmark },
  { name: 'MyExercises', label: 'My Exercises', icon: SquarePlus },
]

/** iOS has no accessibility trait for a tab, so there it is a button whose label says so. */
function getTabAccessibility(label: string): { role: Role; label: string } {
  return Platform.OS === 'ios' ? { role: 'button', label: `${label}, tab` } : { role: 'tab', label }
}

type TabButtonProps = { tab: Tab; isSelected: boolean; onSelect: (name: keyof TabRoutes) => void }

/** Tabs take their label's width, so that "My Exercises" is never truncated on a 320-point screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab, index) => (
        <TabButton key={tab.name} tab={tab} isSelected={index === state.index} onSelect={navigation.navigate} />
      ))}
    </View>
  )
}

function TabButton({ tab: { name, label, icon: Icon }, isSelected, onSelect }: TabButtonProps): ReactNode {
  const tone = isSelected ? 'accent' : 'secondary'
  return (
    <Touchable
      {...getTabAccessibility(label)}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onSelect(name)}
      style={styles.tab}
    >
      <Icon size={22} color={TONE_COLORS[tone]} />
      <ControlText tone={tone} maxFontSizeMultiplier={1.1} style={styles.label}>
        {label}
      </ControlText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: theme.spacing.xs,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.background,
  },
  tab: { flexGrow: 1, minWidth: 52, alignItems: 'center', gap: 2, paddingVertical: theme.spacing.sm },
  label: { fontSize: 11, lineHeight: 16 },
})
