const healthRoutes = async (app, {database}) => {
  app.get('/health', async () => {
    // A write that changes nothing. A read-only database would answer a SELECT,
    // though no one could sign in.
    await database.query('DELETE FROM sessions WHERE false');
    return {status: 'ok'};
  });
};

export {healthRoutes};
