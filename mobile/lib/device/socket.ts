type SocketWithHeaders = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket(url: string, token: string): Promise<WebSocket> {
  const headers = { Authorization: `Bearer ${token}` };
  return Promise.resolve(new (WebSocket as SocketWithHeaders)(url, undefined, { headers }));
}
