import { getSocketTicket } from '@pickup/core/api/realtime';
import { call } from '../api/client';

/** A browser cannot set a handshake header, and a token in an address would end up in logs. */
export async function openSocket(url: string, token: string): Promise<WebSocket> {
  const { ticket } = await call(getSocketTicket, {}, { token });
  return new WebSocket(`${url}?ticket=${ticket}`);
}
