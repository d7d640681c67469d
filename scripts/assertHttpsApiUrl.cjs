/** Throws unless `apiUrl` is an https URL: report requests hold patient data. */
function assertHttpsApiUrl(apiUrl = '') {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a production build; received "${apiUrl}"`,
    );
  }
}

module.exports = { assertHttpsApiUrl };
