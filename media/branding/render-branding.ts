import { mkdir } from 'node:fs/promises'

import sharp from 'sharp'

import { theme } from '@/mobile/theme/theme'

const OUTPUT_DIRECTORY = 'assets/branding'
const { accent, background, text } = theme.colors

/** A countdown ring that ends in an arrowhead, around a slanted F. Drawn about the origin, within radius 400. */
const MARK = `
  <path d="M 295 110 A 315 315 0 1 1 203 -241" fill="none" stroke="${accent}" stroke-width="76" stroke-linecap="round"/>
  <path d="M 270 -312 L 312 -150 L 150 -178 Z" fill="${accent}" stroke="${accent}" stroke-width="20" stroke-linejoin="round"/>
  <path transform="translate(0 14) scale(0.84) skewX(-10)" fill="${text}"
    d="M -95 -165 H 105 V -88 H -8 V -28 H 85 V 47 H -8 V 165 H -95 Z"/>`

function createSvg(markScale: number, fill: string): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
      <rect x="-512" y="-512" width="1024" height="1024" fill="${fill}"/>
      <g transform="scale(${markScale})">${MARK}</g>
    </svg>`)
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true })
// The App Store rejects an icon with an alpha channel. Android masks all but the central 61% of an adaptive icon.
await sharp(createSvg(1, background)).removeAlpha().toFile(`${OUTPUT_DIRECTORY}/icon.png`)
await sharp(createSvg(0.68, 'none')).toFile(`${OUTPUT_DIRECTORY}/adaptive-icon.png`)
await sharp(createSvg(1, 'none')).toFile(`${OUTPUT_DIRECTORY}/splash.png`)
