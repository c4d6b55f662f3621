import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, idParams, text } from './fields';
import { FORMATS } from './games';
import { near } from './places';
import { playerRefSchema } from './players';

export const MAX_INSIGHT_TRIES = 3;
export const TREND_GAMES = 30;

export const insightPartsSchema = z.object({
  summary: text(500).describe('How the game went'),
  skill: text(300).describe('One thing to practise'),
  variety: text(300).describe('One way to vary where or what they play'),
});
export type InsightParts = z.infer<typeof insightPartsSchema>;

export const insightSchema = z.object({
  id,
  gameId: id,
  userId: id,
  kind: z.literal('postgame'),
  status: z.enum(['queued', 'ready', 'failed']),
  text: z.string().describe('The parts as one paragraph. Empty until ready'),
  parts: insightPartsSchema.nullable(),
  writer: z.enum(['builtin', 'model']).nullable(),
  triesLeft: z.number().describe('Tries not yet started'),
  createdAt: z.string(),
});
export type Insight = z.infer<typeof insightSchema>;

export const getInsight = endpoint({
  method: 'GET',
  path: '/insights/:id',
  summary: 'One of my post-game insights',
  topics: ['insights'],
  params: idParams,
  reply: insightSchema,
});

export const retryInsight = endpoint({
  method: 'POST',
  path: '/insights/:id/retry',
  summary: 'Queue a failed insight again. Refused after three tries',
  topics: ['insights'],
  params: idParams,
  reply: insightSchema,
});

const count = z.number().nullable();
export const trendGameSchema = z.object({
  format: z.enum(FORMATS),
  margin: z.number().describe("My side's score less theirs"),
  points: count,
  assists: count,
  rebounds: count,
});
export type TrendGame = z.infer<typeof trendGameSchema>;

export const getTrends = endpoint({
  method: 'GET',
  path: '/me/trends',
  summary: `My last ${TREND_GAMES} confirmed games, oldest first`,
  topics: ['games'],
  reply: z.object({ games: z.array(trendGameSchema) }),
});

export const getVariety = endpoint({
  method: 'GET',
  path: '/me/variety',
  summary: 'Formats and nearby courts that I have not played, and friends I have not faced',
  topics: ['games', 'friends', 'courts'],
  query: z.object({
    near: near.optional().describe('Defaults to my last court, then my home city'),
  }),
  reply: z.object({
    formats: z.array(z.enum(FORMATS)),
    courts: z.array(z.object({ id, name: z.string(), distanceM: z.number() })),
    friends: z.array(playerRefSchema.extend({ rep: z.number() })),
  }),
});
