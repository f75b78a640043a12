import { availableParallelism, tmpdir } from 'node:os'
import path from 'node:path'
import { parseArgs } from 'node:util'

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    jobs: { type: 'string', default: String(availableParallelism()) },
    output: { type: 'string', default: path.join(tmpdir(), 'sheet.png') },
    transitions: { type: 'boolean', default: false },
    joints: { type: 'boolean', default: false },
  },
})

// Each command is imported on demand, so that a sheet does not wait for the worker pool and the formatter to load.
if (positionals[0] === 'sheet') {
  const { runSheetCommand } = await import('@/media/renderer/output/sheet-command')
  await runSheetCommand(positionals.slice(1), {
    outputPath: values.output,
    hasTransitions: values.transitions,
    hasJointReport: values.joints,
  })
} else {
  const jobCount = Number(values.jobs)
  if (!Number.isInteger(jobCount) || jobCount < 1)
    throw new Error(`--jobs must be a positive integer, not '${values.jobs}'`)
  const { runRenderCommand } = await import('@/media/renderer/output/render-command')
  await runRenderCommand(positionals, jobCount)
}
