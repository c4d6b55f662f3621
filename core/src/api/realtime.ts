import { z } from 'zod';
import { endpoint, TOPICS } from './endpoint';
import { id } from './fields';
import { notificationKind } from './notifications';

export const SOCKET_PATH = '/socket';
export const MAX_SOCKET_MESSAGE = 16 * 1024;
export const HEARTBEAT_MS = 25_000;

/** Events say what changed and carry little else: the REST calls stay the source of truth. */
export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('heartbeat') }),
  z.object({ type: z.literal('changed'), topics: z.array(z.enum(TOPICS)).readonly() }),
  z.object({ type: z.literal('notification:new'), id, kind: notificationKind }),
  z.object({ type: z.literal('game:pending'), gameId: id }),
  z.object({ type: z.literal('message:new'), challengeId: id, messageId: id }),
  z.object({
    type: z.literal('live:score'),
    gameId: id,
    sequence: z.number(),
    teamAScore: z.number(),
    teamBScore: z.number(),
  }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;

export const getSocketTicket = endpoint({
  method: 'POST',
  path: '/me/socket-ticket',
  summary: 'A one-use ticket for browsers, which cannot put a header on a WebSocket handshake',
  access: 'account',
  topics: [],
  reply: z.object({ ticket: z.string() }),
});
