import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { posters } from '@/mobile/catalog/posters'
import type { Exercise } from '@/mobile/domain/exercise'
import { theme } from '@/mobile/theme/theme'
import { Numeral } from '@/mobile/ui/ds/typography/text'

type ExercisePosterProps = { exercise: Exercise; size: number }

/** The figure of a built-in exercise, or a monogram for a custom one. Decorative: the name is always beside it. */
export function ExercisePoster({ exercise, size }: ExercisePosterProps): ReactNode {
  const poster = exercise.videoKey === null ? undefined : posters[exercise.videoKey]
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      {poster === undefined ? (
        <Monogram name={exercise.name} diameter={size * 0.76} />
      ) : (
        <Image source={poster} alt="" recyclingKey={exercise.id} contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}

function Monogram({ name, diameter }: { name: string; diameter: number }): ReactNode {
  const initials = name
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
  const circleStyle = { width: diameter, height: diameter, borderRadius: diameter / 2, borderWidth: diameter / 20 }
  return (
    <View style={[styles.centered, styles.monogram, circleStyle]}>
      <Numeral
        tone="accent"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: diameter * 0.38, lineHeight: diameter * 0.52 }}
      >
        {initials.toUpperCase()}
      </Numeral>
    </View>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  monogram: { borderColor: theme.colors.accent, backgroundColor: theme.colors.accentSurface },
})
