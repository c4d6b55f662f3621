// A subquery hides a parameter's value from the planner, which then keeps one plan for the
// statement. Planning a short statement costs more than running it.

/** `ANY` of a parameter that lists ids. */
export function anyId(parameter: string): string {
  return `ANY ((SELECT ${parameter}::uuid[])::uuid[])`;
}

/** A parameter that counts rows, for `LIMIT`. */
export function pageSize(parameter: string): string {
  return `(SELECT ${parameter}::int)`;
}
