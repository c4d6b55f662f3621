import path from 'node:path';

/** `npm run pickup` moves to the project's root, but a path means the folder it was typed in. */
export function typedPath(file: string): string {
  const isMoved = process.env.npm_lifecycle_event === 'pickup';
  return path.resolve((isMoved && process.env.INIT_CWD) || '.', file);
}
