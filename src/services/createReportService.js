export function createReportService(backendClient) {
  return {
    generate: (payload, { signal } = {}) => backendClient.post('/sbar', payload, { signal }),
  };
}
