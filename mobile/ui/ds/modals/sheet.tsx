import X from 'lucide-react-native/icons/x'
import { type PropsWithChildren, type ReactNode, useEffect } from 'react'
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler'
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'

import { theme } from '@/mobile/theme/theme'
import { IconButton } from '@/mobile/ui/ds/buttons/icon-button'
import { useIsAfterFirstFrame } from '@/mobile/ui/ds/layout/deferred'
import { Caption, Heading } from '@/mobile/ui/ds/typography/text'

type SheetProps = PropsWithChildren<{ title: string; subtitle?: string; onClose: () => void }>

const SLIDE = { duration: 200, easing: Easing.out(Easing.cubic) }
const DISMISS_DISTANCE = 80
const DISMISS_VELOCITY = 800

/** A bottom sheet, open while mounted. Dragging its header down, the backdrop and Android back close it. */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets()
  const offsetY = useSharedValue(useWindowDimensions().height / 2)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }))
  // The first frame shows the backdrop. The sheet slides in once its content has given it its height.
  const hasContent = useIsAfterFirstFrame()
  useEffect(() => {
    if (hasContent) offsetY.set(withTiming(0, SLIDE))
  }, [hasContent, offsetY])

  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(event => offsetY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose)
      else offsetY.set(withTiming(0, SLIDE))
    })

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.overlay}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slideStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              <View style={styles.titleRow}>
                <View style={styles.titleText}>
                  <Heading>{title}</Heading>
                  {subtitle !== undefined && <Caption>{subtitle}</Caption>}
                </View>
                <IconButton label="Close" icon={X} tone="secondary" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + theme.spacing.lg }]}
          >
            {hasContent && children}
          </ScrollView>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.colors.overlay },
  sheet: {
    maxHeight: '90%',
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.background,
  },
  header: { gap: theme.spacing.sm, paddingVertical: theme.spacing.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, backgroundColor: theme.colors.track },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing.xl,
    paddingRight: theme.spacing.sm,
  },
  titleText: { flex: 1 },
  content: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.xl, paddingTop: theme.spacing.xs },
})
