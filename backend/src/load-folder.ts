import { readdir } from 'node:fs/promises';
import path from 'node:path';

// `.ts` when run from source, and `.js` once compiled.
const EXTENSION = path.extname(import.meta.filename);

/** Imports every module of a folder, by name, so that adding a file is all it takes to add one. */
export async function loadFolder<M>(folder: URL): Promise<[name: string, module: M][]> {
  const files = (await readdir(folder)).filter((file) => file.endsWith(EXTENSION)).sort();
  const modules: [string, M][] = [];
  for (const file of files) {
    modules.push([path.basename(file, EXTENSION), (await import(new URL(file, folder).href)) as M]);
  }
  return modules;
}
