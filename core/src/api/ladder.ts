import { z } from 'zod';
import { endpoint } from './endpoint';
import { pageOf, pageQuery } from './fields';
import { playerSchema } from './players';

export const LADDER_SCOPES = ['global', 'city', 'friends'] as const;
export type LadderScope = (typeof LADDER_SCOPES)[number];

const rank = z.number().nullable();
export const ladderRowSchema = z.object({ rank, player: playerSchema });
export type LadderRow = z.infer<typeof ladderRowSchema>;

export const getLadder = endpoint({
  method: 'GET',
  path: '/ladder',
  summary: 'Players by REP, with my own rank. Equal REP shares a rank',
  topics: ['players', 'friends'],
  query: pageQuery().extend({ scope: z.enum(LADDER_SCOPES).default('global') }),
  reply: pageOf(ladderRowSchema).extend({ me: z.object({ rank }) }),
});
