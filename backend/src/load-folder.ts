import { readdir } from 'node:fs/promises';

/** Imports every module of a folder, by name, so that adding a file is all it takes to add one. */
export async function loadFolder<M>(folder: URL): Promise<[name: string, module: M][]> {
  const files = (await readdir(folder)).filter((file) => file.endsWith('.ts')).sort();
  const modules: [string, M][] = [];
  for (const file of files) {
    modules.push([file.slice(0, -'.ts'.length), (await import(new URL(file, folder).href)) as M]);
  }
  return modules;
}
