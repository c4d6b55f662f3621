/** One record of a file, in any format. */
export interface Row {
  /** Where to find it, such as "line 12" or "way/345". */
  where: string;
  /** By heading: see `headingOf`. Blank values are left out. */
  fields: Map<string, string>;
  /** Why the row cannot be read. */
  fault?: string;
  /** GeoJSON, when the format keeps the position apart from the fields. */
  geometry?: unknown;
  /** What an OpenStreetMap element with no position of its own is made of. */
  parts?: { nodes: number[]; ways: number[] };
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
