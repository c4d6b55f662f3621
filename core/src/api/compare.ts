import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, idParams } from './fields';
import { FORMATS } from './games';
import { playerCardSchema } from './players';

const recordSchema = z.object({ wins: z.number(), losses: z.number() });
export type WinLoss = z.infer<typeof recordSchema>;

const meetingSchema = z.object({
  gameId: id,
  playedAt: z.string(),
  format: z.enum(FORMATS),
  courtName: z.string(),
  myScore: z.number(),
  theirScore: z.number(),
});

export const comparisonSchema = z.object({
  me: playerCardSchema,
  them: playerCardSchema,
  stakes: z.object({ win: z.number(), loss: z.number() }).describe('My REP change in a 1v1'),
  headToHead: recordSchema,
  meetings: z.array(meetingSchema).describe('Our last five games on opposite sides'),
  teammates: recordSchema,
  formats: z
    .array(
      z.object({
        format: z.enum(FORMATS),
        me: recordSchema.nullable(),
        them: recordSchema.nullable(),
      }),
    )
    .describe('Null is no games, or a history that is hidden from the caller'),
  sharedCourts: z
    .array(z.object({ id, name: z.string(), me: recordSchema, them: recordSchema }))
    .describe('The five that we both play most. Empty when their history is hidden'),
});
export type Comparison = z.infer<typeof comparisonSchema>;

export const getComparison = endpoint({
  method: 'GET',
  path: '/users/:id/compare',
  summary: 'Me against another player, from my side, over confirmed games',
  topics: ['games', 'friends', 'players'],
  params: idParams,
  reply: comparisonSchema,
});
