/** This process's authenticated sockets, by user. */
export function createConnectionRegistry() {
  const connectionsByUserId = new Map();

  function addSocket(socket, { user, sessionId }) {
    if (socket.readyState !== socket.OPEN) return;
    const connection = { socket, sessionId };
    const connections = connectionsByUserId.get(user.id) ?? new Set();
    connectionsByUserId.set(user.id, connections.add(connection));
    socket.on("close", () => {
      connections.delete(connection);
      if (connections.size === 0) connectionsByUserId.delete(user.id);
    });
  }

  function deliverNotification({ userIds, event, sessionId, closeCode }) {
    const connections = userIds
      .flatMap((userId) => [...(connectionsByUserId.get(userId) ?? [])])
      .filter((connection) => !sessionId || connection.sessionId === sessionId);
    for (const { socket } of connections) {
      if (closeCode) socket.close(closeCode);
      else socket.send(JSON.stringify(event));
    }
  }

  return { addSocket, deliverNotification };
}
