/** Listens on HOST and PORT. On SIGINT or SIGTERM, finishes the open requests and closes. */
export async function startServer(server, config) {
  await server.ready();
  try {
    await server.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    throw new Error(`Cannot listen on HOST "${config.HOST}", PORT ${config.PORT}: ${error.code}`, {
      cause: error,
    });
  }
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.once(signalName, () => server.close());
  }
}
