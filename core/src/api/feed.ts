import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, pageOf, pageQuery } from './fields';
import { FORMATS } from './games';
import { playerRefSchema } from './players';
import { postSchema, rankedPostSchema } from './posts';

/** How many of a day's games its card lists. */
export const GAMES_PER_CARD = 3;

const activity = z.object({ id: z.string(), at: z.string(), player: playerRefSchema });

const gamesActivity = activity.extend({
  kind: z.literal('games'),
  day: z.string().describe("The date in the player's own zone"),
  wins: z.number(),
  losses: z.number(),
  repDelta: z.number().nullable().describe('Null when none of the games was rated'),
  games: z.array(
    z.object({
      id,
      format: z.enum(FORMATS),
      courtName: z.string(),
      scored: z.number(),
      allowed: z.number(),
    }),
  ),
});
export type GamesActivity = z.infer<typeof gamesActivity>;

export const feedItemSchema = z.discriminatedUnion('kind', [
  gamesActivity,
  activity.extend({ kind: z.enum(['post', 'repost']), post: postSchema }),
  activity.extend({ kind: z.literal('achievement'), code: z.string() }),
  activity.extend({
    kind: z.literal('takeover'),
    courtId: id,
    courtName: z.string(),
    dethroned: z.boolean().describe('False when the crown was vacant'),
  }),
]);
export type FeedItem = z.infer<typeof feedItemSchema>;

export const getFeed = endpoint({
  method: 'GET',
  path: '/feed',
  summary: "My friends' and my own games, posts, reposts, achievements and takeovers, newest first",
  topics: ['posts', 'friends'],
  query: pageQuery(20),
  reply: pageOf(feedItemSchema),
});

export const storyRingSchema = z.object({
  player: playerRefSchema,
  stories: z.array(z.object({ id, expiresAt: z.string(), seen: z.boolean() })),
});
export type StoryRing = z.infer<typeof storyRingSchema>;

export const getStories = endpoint({
  method: 'GET',
  path: '/stories',
  summary: "My friends' and my own live stories by player, the latest to post first",
  topics: ['posts', 'friends'],
  query: pageQuery(20),
  reply: pageOf(storyRingSchema),
});

export const getTrending = endpoint({
  method: 'GET',
  path: '/explore',
  summary: 'Posts and highlights of the last 7 days, by trending score',
  topics: ['posts', 'friends'],
  query: pageQuery(20),
  reply: pageOf(rankedPostSchema),
});
