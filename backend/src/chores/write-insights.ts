import type { Chore } from '../context';
import { writeDueInsights } from '../features/insights/generate';

export const chore: Chore = { everyMs: 1000, run: writeDueInsights };
