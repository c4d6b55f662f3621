import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, idParams, pageOf } from './fields';
import { gameInputSchema, lineInputSchema, MAX_SIDE } from './games';
import { workoutSchema } from './watch';

const seat = lineInputSchema.pick({ userId: true, guestName: true, team: true });

export const shareLiveScore = endpoint({
  method: 'PUT',
  path: '/live/:id',
  summary: "Show a game's running score to its players and its run. An older sequence is ignored",
  topics: [],
  params: idParams,
  body: gameInputSchema.pick({ teamAScore: true, teamBScore: true, runId: true }).extend({
    sequence: z.int32().min(0),
    players: z.array(seat).max(2 * MAX_SIDE),
  }),
  reply: done,
});

export const endLiveScore = endpoint({
  method: 'DELETE',
  path: '/live/:id',
  summary: 'Stop showing a running score of mine',
  topics: [],
  params: idParams,
  reply: done,
});

const names = z.array(z.string());
export const liveScoreSchema = z.object({
  id,
  keeperName: z.string(),
  teamAScore: z.number(),
  teamBScore: z.number(),
  sides: z.object({ A: names, B: names }),
  updatedAt: z.string(),
});
export type LiveScore = z.infer<typeof liveScoreSchema>;

export const getLiveScores = endpoint({
  method: 'GET',
  path: '/live',
  summary: 'The newest games that someone else is scoring now, which I or my run are in',
  topics: ['live', 'games'],
  reply: pageOf(liveScoreSchema),
});

export const saveWorkout = endpoint({
  method: 'PUT',
  path: '/games/:id/workout',
  summary: 'Keep my heart rate and energy for a game that I played or logged',
  topics: ['games'],
  params: idParams,
  body: workoutSchema,
  reply: done,
});

export const getWorkout = endpoint({
  method: 'GET',
  path: '/games/:id/workout',
  summary: "My own heart rate and energy for a game, never another player's",
  topics: ['games'],
  params: idParams,
  reply: z.object({ workout: workoutSchema.nullable() }),
});
