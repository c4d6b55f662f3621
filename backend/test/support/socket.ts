import { once } from 'node:events';
import { type ServerEvent, serverEventSchema, SOCKET_PATH } from '@pickup/core/api/realtime';
import { WebSocket } from 'ws';

/** Connects as a phone does, or with a ticket as a browser does, and gathers the events. */
export async function openSocket(
  url: string,
  { token, ticket }: { token?: string; ticket?: string },
) {
  const address = url.replace('http', 'ws') + SOCKET_PATH + (ticket ? `?ticket=${ticket}` : '');
  const socket = new WebSocket(address, {
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const events: ServerEvent[] = [];
  socket.on('message', (data) => events.push(serverEventSchema.parse(JSON.parse(String(data)))));
  await once(socket, 'open');
  return { socket, events, closed: once(socket, 'close') };
}
