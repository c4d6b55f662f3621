import type { Chore } from '../context';
import { judgeDueContests } from '../features/posts/contests';

export const chore: Chore = { everyMs: 5000, run: ({ db }) => judgeDueContests(db) };
