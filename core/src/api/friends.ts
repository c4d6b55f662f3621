import { z } from 'zod';
import { endpoint } from './endpoint';
import { done, id, pageOf, pageQuery } from './fields';
import { playerSchema } from './players';

export const FRIEND_ROUTES = ['qr', 'link', 'search'] as const;
export type FriendRoute = (typeof FRIEND_ROUTES)[number];

export const getFriends = endpoint({
  method: 'GET',
  path: '/friends',
  summary: 'My friends',
  topics: ['friends', 'players'],
  query: pageQuery(),
  reply: pageOf(playerSchema),
});

export const requestFriend = endpoint({
  method: 'POST',
  path: '/friends/requests',
  summary: 'Send a friend request. Crossed requests become a friendship',
  topics: ['friends'],
  body: z.object({ userId: id, via: z.enum(FRIEND_ROUTES).default('search') }),
  reply: z.object({ status: z.enum(['pending', 'accepted']) }),
});

export const acceptFriend = endpoint({
  method: 'POST',
  path: '/friends/:userId/accept',
  summary: 'Accept a friend request',
  topics: ['friends', 'posts'],
  params: z.object({ userId: id }),
  reply: done,
});
