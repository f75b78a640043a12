// A worker thread does not inherit the TypeScript loader, so this entry point registers it.
import { register } from 'tsx/esm/api'

register()

export default (await import('./render-worker.ts')).default
