import { lerp, readInteger, smoothStep } from '@/media/renderer/math'
import { COLORS, mixColors } from '@/media/renderer/scene/drawable'

/** Square 0xAARRGGBB pixels. The colour is already composited over the background, and alpha records the coverage. */
export interface Image {
  size: number
  pixels: Int32Array
}

/** Fraction of the image's size over which the mat fades out, so that the clip has no visible border. */
const BORDER_FADE_WIDTH = 0.05

/** The same fraction for a close-up, whose border cuts through the much brighter figure. */
const CLOSE_UP_FADE_WIDTH = 0.16

export function createImage(size: number): Image {
  return { size, pixels: new Int32Array(size * size).fill(COLORS.background) }
}

export function getBorderOpacity(column: number, row: number, size: number): number {
  return smoothStep(2, size * BORDER_FADE_WIDTH, Math.min(column, row, size - 1 - column, size - 1 - row))
}

export function blendPixel({ pixels }: Image, pixel: number, color: number, opacity: number): void {
  if (opacity === 1) {
    pixels[pixel] = (0xff << 24) | color
    return
  }
  const previous = readInteger(pixels, pixel)
  pixels[pixel] = (Math.round(lerp(previous >>> 24, 0xff, opacity)) << 24) | mixColors(previous, color, opacity)
}

/** Fades everything in `image` to the transparent background toward its border. */
export function fadeBorder({ size, pixels }: Image): void {
  const getAxisOpacity = (index: number): number =>
    smoothStep(2, size * CLOSE_UP_FADE_WIDTH, Math.min(index, size - 1 - index))
  for (let pixel = 0; pixel < pixels.length; pixel++) {
    const opacity = getAxisOpacity(pixel % size) * getAxisOpacity(Math.floor(pixel / size))
    if (opacity === 1) continue
    const color = readInteger(pixels, pixel)
    pixels[pixel] = (Math.round((color >>> 24) * opacity) << 24) | mixColors(COLORS.background, color, opacity)
  }
}

/** Returns the pixels as RGBA bytes. */
export function getImageBytes({ pixels }: Image): Buffer {
  const bytes = Buffer.allocUnsafe(pixels.byteLength)
  const view = new DataView(bytes.buffer, bytes.byteOffset)
  for (let pixel = 0; pixel < pixels.length; pixel++) {
    const color = readInteger(pixels, pixel)
    view.setInt32(pixel * 4, (color << 8) | (color >>> 24))
  }
  return bytes
}
