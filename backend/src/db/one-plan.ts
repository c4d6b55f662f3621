/**
 * `ANY` of a parameter that lists ids. The subquery hides the list's length from the planner, which
 * then keeps one plan for the statement. Planning a short statement costs more than running it.
 */
export function anyId(parameter: string): string {
  return `ANY ((SELECT ${parameter}::uuid[])::uuid[])`;
}
