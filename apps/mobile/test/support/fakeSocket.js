/** A scripted socket server: it records what the app sends, and emits only what a test tells it to. */
export function createFakeSocketServer() {
  const sockets = [];

  function createSocket(url) {
    const socket = {
      url,
      sentMessages: [],
      isClosed: false,
      send: (data) => socket.sentMessages.push(JSON.parse(data)),
      close() {
        socket.isClosed = true;
      },
    };
    sockets.push(socket);
    return socket;
  }

  return {
    sockets,
    createSocket,
    open: () => sockets.at(-1).onopen(),
    emit: (event) => sockets.at(-1).onmessage({ data: JSON.stringify(event) }),
    close: (code) => sockets.at(-1).onclose({ code }),
  };
}
