const HEARTBEAT_INTERVAL_MS = 30_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

type Options = {
  serverAddress: string;
  token: string;
  /** Events may have been missed before this call. */
  onReady(): void;
  onChange(resource: string): void;
  onDisconnect(): void;
};

/** Keeps a socket to `/live` open until the returned function is called. */
export function openLiveSocket(options: Options): () => void {
  let socket: WebSocket;
  let heartbeatTimer: ReturnType<typeof setInterval>;
  let reconnectTimer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function connect() {
    let hasReceivedMessage = false;
    socket = new WebSocket(
      `${options.serverAddress.replace(/^http/, 'ws')}/live`,
    );
    socket.onopen = () => socket.send(JSON.stringify({ token: options.token }));
    socket.onmessage = message => {
      hasReceivedMessage = true;
      const { type }: { type: string } = JSON.parse(message.data);
      if (type === 'ready') {
        failureCount = 0;
        options.onReady();
      } else if (type !== 'pong') {
        options.onChange(type.replace(/\..*/, ''));
      }
    };
    // An error is always followed by a close event.
    socket.onerror = () => {};
    socket.onclose = reconnect;
    heartbeatTimer = setInterval(() => {
      if (hasReceivedMessage) {
        hasReceivedMessage = false;
        socket.send(JSON.stringify({ type: 'ping' }));
      } else {
        reconnect();
      }
    }, HEARTBEAT_INTERVAL_MS);
  }

  function disconnect() {
    clearInterval(heartbeatTimer);
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function reconnect() {
    disconnect();
    const delay = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    failureCount += 1;
    // The random part spreads the phones' reconnections after a server restart.
    reconnectTimer = setTimeout(connect, delay * (0.5 + Math.random() / 2));
    options.onDisconnect();
  }

  connect();
  return disconnect;
}
