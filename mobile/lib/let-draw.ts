/** Lets what has just changed be drawn, so that the work after it never holds up a tap's answer. */
export function letDraw(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
