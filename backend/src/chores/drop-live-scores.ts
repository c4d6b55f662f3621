import { MINUTE_MS } from '@pickup/core/rules/days';
import type { Chore } from '../context';
import { oldestLiveScore } from '../features/live/scores';

export const chore: Chore = {
  everyMs: 5 * MINUTE_MS,
  async run({ db }) {
    await db.run('DELETE FROM live_scores WHERE updated_at <= $1', [oldestLiveScore()]);
  },
};
