const { once } = require('node:events');
const net = require('node:net');

/**
 * Serves a loopback proxy to `targetHost` (`host:port`) that can simulate an outage. It runs until
 * the process exits, so that the retries of abandoned requests can finish.
 */
const startTcpProxy = async (targetHost) => {
  const { hostname, port } = new URL(`http://${targetHost}`);
  const clientSockets = new Set();
  let mode = 'forward';

  const applyMode = (socket) => {
    const method = { forward: 'resume', stall: 'pause', disconnect: 'destroy' }[mode];
    socket[method]();
  };

  const server = net.createServer((clientSocket) => {
    const targetSocket = net.connect(port, hostname);
    const closeSockets = () => {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      targetSocket.destroy();
    };
    for (const socket of [clientSocket, targetSocket]) {
      socket.unref().on('error', closeSockets).on('close', closeSockets);
    }
    clientSocket.pipe(targetSocket).pipe(clientSocket);
    clientSockets.add(clientSocket);
    applyMode(clientSocket);
  });
  await once(server.unref().listen(0, '127.0.0.1'), 'listening');

  /** `newMode` is `forward`, `stall` (holds the clients' bytes) or `disconnect`. */
  const setMode = (newMode) => {
    mode = newMode;
    clientSockets.forEach(applyMode);
  };
  return { host: `127.0.0.1:${server.address().port}`, setMode };
};

module.exports = { startTcpProxy };
