import { mkdir, writeFile } from 'node:fs/promises'

import { sumBy } from 'es-toolkit'
import wavefile from 'wavefile'

import { type Cue, CUES } from '@/mobile/domain/playback/cues'

type Note = { frequencyHz: number; startSec: number; durationSec: number }

const OUTPUT_DIRECTORY = 'assets/tones'
const SAMPLE_RATE = 44_100
const PEAK_AMPLITUDE = 0.89 * 32_767
const ATTACK_SEC = 0.006
/** Amplitude of the fundamental and each overtone. The overtones carry the note over music on a phone speaker. */
const HARMONICS = [1, 0.3, 0.1]
const PITCH_HZ = { D5: 587.33, G5: 783.99, A5: 880, B5: 987.77, D6: 1174.66, G6: 1567.98 }

/** Each cue has its own contour: one note, rising, falling, repeated, or an arpeggio. */
const MELODIES: Record<Cue, Note[]> = {
  countdown: [{ frequencyHz: PITCH_HZ.A5, startSec: 0, durationSec: 0.3 }],
  work: [
    { frequencyHz: PITCH_HZ.G5, startSec: 0, durationSec: 0.2 },
    { frequencyHz: PITCH_HZ.D6, startSec: 0.12, durationSec: 0.6 },
  ],
  rest: [
    { frequencyHz: PITCH_HZ.B5, startSec: 0, durationSec: 0.3 },
    { frequencyHz: PITCH_HZ.D5, startSec: 0.18, durationSec: 0.65 },
  ],
  switch_sides: [
    { frequencyHz: PITCH_HZ.B5, startSec: 0, durationSec: 0.14 },
    { frequencyHz: PITCH_HZ.B5, startSec: 0.14, durationSec: 0.14 },
    { frequencyHz: PITCH_HZ.B5, startSec: 0.28, durationSec: 0.25 },
  ],
  finish: [
    { frequencyHz: PITCH_HZ.G5, startSec: 0, durationSec: 0.35 },
    { frequencyHz: PITCH_HZ.B5, startSec: 0.14, durationSec: 0.35 },
    { frequencyHz: PITCH_HZ.D6, startSec: 0.28, durationSec: 0.45 },
    { frequencyHz: PITCH_HZ.G6, startSec: 0.42, durationSec: 0.9 },
  ],
}

function sampleNote(note: Note, timeSec: number): number {
  const ageSec = timeSec - note.startSec
  if (ageSec < 0 || ageSec > note.durationSec) return 0
  const envelope = Math.min(1, ageSec / ATTACK_SEC) * (1 - ageSec / note.durationSec) ** 1.5
  const phase = 2 * Math.PI * note.frequencyHz * ageSec
  return envelope * HARMONICS.reduce((sum, amplitude, index) => sum + amplitude * Math.sin((index + 1) * phase), 0)
}

function synthesizeMelody(notes: Note[]): number[] {
  const durationSec = Math.max(...notes.map(note => note.startSec + note.durationSec))
  const samples = Array.from({ length: Math.ceil(durationSec * SAMPLE_RATE) }, (_, index) =>
    sumBy(notes, note => sampleNote(note, index / SAMPLE_RATE)),
  )
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0)
  return samples.map(sample => Math.round((sample / peak) * PEAK_AMPLITUDE))
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true })
for (const cue of CUES) {
  const file = new wavefile.WaveFile()
  file.fromScratch(1, SAMPLE_RATE, '16', synthesizeMelody(MELODIES[cue]))
  await writeFile(`${OUTPUT_DIRECTORY}/${cue}.wav`, file.toBuffer())
}
