import { getCyclicItem } from '@/media/renderer/math'

/** A weighted error. A one-sided residual counts only while it is positive. */
export interface Residual {
  error: number
  isOneSided: boolean
}

/** Weight of each variable's distance from its initial value, which resolves an underdetermined system. */
const REGULARIZATION = 0.03 ** 2
const DIFFERENCE_STEP = 0.01
const CONVERGENCE_STEP = 0.02
const MAXIMUM_ITERATION_COUNT = 40
const MINIMUM_STEP_SCALE = 1 / 64

function dot(first: number[], second: number[]): number {
  return first.reduce((sum, value, index) => sum + value * getCyclicItem(second, index), 0)
}

function addScaled(first: number[], second: number[], scale: number): number[] {
  return first.map((value, index) => value + scale * getCyclicItem(second, index))
}

/** Gauss-Jordan elimination of an augmented matrix. It needs no pivoting, because the system is positive definite. */
function solveLinearSystem(augmentedRows: number[][]): number[] {
  let rows = augmentedRows
  for (let column = 0; column < rows.length; column++) {
    const pivotRow = getCyclicItem(rows, column)
    const unitRow = pivotRow.map(value => value / getCyclicItem(pivotRow, column))
    rows = rows.map((row, index) => (index === column ? unitRow : addScaled(row, unitRow, -getCyclicItem(row, column))))
  }
  return rows.map(row => getCyclicItem(row, -1))
}

function isActive({ error, isOneSided }: Residual): boolean {
  return !isOneSided || error > 0
}

/** Minimizes the sum of squared residuals by Gauss-Newton iteration with a backtracking line search. */
export function solveLeastSquares(initialValues: number[], getResiduals: (values: number[]) => Residual[]): number[] {
  const evaluate = (values: number[]): { values: number[]; residuals: Residual[]; errors: number[]; cost: number } => {
    const residuals = getResiduals(values)
    const errors = residuals.map(residual => (isActive(residual) ? residual.error : 0))
    const offsets = addScaled(values, initialValues, -1)
    return { values, residuals, errors, cost: dot(errors, errors) + REGULARIZATION * dot(offsets, offsets) }
  }
  let current = evaluate(initialValues)
  for (let iteration = 0; iteration < MAXIMUM_ITERATION_COUNT && current.cost > 1e-6; iteration++) {
    const { values, residuals, errors, cost } = current
    const gradients = values.map((value, variable) =>
      getResiduals(values.with(variable, value + DIFFERENCE_STEP)).map(({ error }, index) => {
        const residual = getCyclicItem(residuals, index)
        return isActive(residual) ? (error - residual.error) / DIFFERENCE_STEP : 0
      }),
    )
    const offsets = addScaled(values, initialValues, -1)
    const step = solveLinearSystem(
      gradients.map((gradient, row) => [
        ...gradients.map((other, column) => dot(gradient, other) + (row === column ? REGULARIZATION : 0)),
        -dot(gradient, errors) - REGULARIZATION * getCyclicItem(offsets, row),
      ]),
    )
    if (Math.hypot(...step) < CONVERGENCE_STEP) return addScaled(values, step, 1)
    for (let scale = 1; scale >= MINIMUM_STEP_SCALE && current.values === values; scale /= 2) {
      const candidate = evaluate(addScaled(values, step, scale))
      if (candidate.cost < cost) current = candidate
    }
    if (current.values === values) break
  }
  return current.values
}
