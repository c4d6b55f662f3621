import { type Topic, TOPICS } from '@pickup/core/api/endpoint';
import { GROUP_TOPICS, NOTIFICATION_KINDS } from '@pickup/core/api/notifications';
import { getMe } from '@pickup/core/api/players';
import {
  HEARTBEAT_MS,
  type ServerEvent,
  serverEventSchema,
  SOCKET_PATH,
} from '@pickup/core/api/realtime';
import { useEffect } from 'react';
import { refresh } from './api/cache';
import { call } from './api/client';
import { noteReachable, useConnection } from './connection';
import { SERVER_URL } from './device/server-url';
import { openSocket } from './device/socket';
import { useSession } from './session';
import { reportUnexpected } from './toast';

const MAX_BACKOFF_MS = 30_000;
const BURST_MS = 80;

function topicsOf(event: ServerEvent): readonly Topic[] {
  switch (event.type) {
    case 'changed':
      return event.topics;
    case 'notification:new':
      return ['notifications', ...GROUP_TOPICS[NOTIFICATION_KINDS[event.kind]]];
    case 'game:pending':
      return ['games'];
    case 'message:new':
      return ['challenges'];
    case 'live:score':
      return ['live'];
    case 'heartbeat':
      return [];
  }
}

// A batch of ten games arrives as twenty events, which should cost one refetch.
const outdated = new Set<Topic>();
function refreshSoon(topics: readonly Topic[]): void {
  if (outdated.size === 0 && topics.length > 0) {
    setTimeout(() => {
      void refresh([...outdated]);
      outdated.clear();
    }, BURST_MS);
  }
  for (const topic of topics) outdated.add(topic);
}

function receive(data: unknown): void {
  // A newer server may send kinds of event that this version has no use for.
  const event = serverEventSchema.safeParse(JSON.parse(String(data))).data;
  if (event) refreshSoon(topicsOf(event));
}

/** Keeps one socket open until the returned function is called. */
function stayConnected(token: string): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  function hangUp(): void {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
  }

  function retry(): void {
    hangUp();
    const wait = Math.min(MAX_BACKOFF_MS, 1000 * 2 ** failures++) * (0.5 + Math.random() / 2);
    if (!stopped) timer = setTimeout(connect, wait);
  }

  // A dead link gives no close event, so two missed heartbeats count as one.
  function expectHeartbeat(): void {
    clearTimeout(timer);
    timer = setTimeout(retry, 2 * HEARTBEAT_MS + 5000);
  }

  async function open(): Promise<void> {
    // A refused handshake looks like any other failure. Only REST can say that the sign-in ended.
    if (failures > 0) await call(getMe, {}, { token });
    socket = await openSocket(SERVER_URL.replace(/^http/, 'ws') + SOCKET_PATH, token);
    if (stopped) return hangUp();
    expectHeartbeat();
    socket.onerror = () => undefined; // `onclose` always follows, and retries.
    socket.onclose = retry;
    socket.onmessage = ({ data }) => {
      expectHeartbeat();
      // One lost call can mark the server unreachable under a socket that is fine.
      noteReachable(true);
      receive(data);
    };
    socket.onopen = () => {
      failures = 0;
      noteReachable(true);
      refreshSoon(TOPICS);
    };
  }

  function connect(): void {
    open().catch((error: unknown) => {
      reportUnexpected(error);
      retry();
    });
  }

  connect();
  return () => {
    stopped = true;
    hangUp();
  };
}

/** Holds the socket while the app is in front and has a network. Each opening catches up over REST. */
export function useRealtime(): void {
  const token = useSession(({ session }) => session?.token);
  const wanted = useConnection(({ hasNetwork, inForeground }) => hasNetwork && inForeground);
  useEffect(() => (token && wanted ? stayConnected(token) : undefined), [token, wanted]);
}
