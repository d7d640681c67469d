const { withMainApplication } = require('expo/config-plugins');

// OkHttp's default is 5, also over HTTP/2. Hand off sends one request for each patient, and a
// queued request's timeout is already running. 64 is OkHttp's limit for all hosts together.
const MAX_REQUESTS_PER_HOST = 64;

const ANCHOR_STATEMENT = 'super.onCreate()';
const PROVIDER_CLASS = 'com.facebook.react.modules.network.OkHttpClientProvider';
const FACTORY_STATEMENT = `
    ${PROVIDER_CLASS}.setOkHttpClientFactory {
      ${PROVIDER_CLASS}.createClientBuilder(this)
        .dispatcher(okhttp3.Dispatcher().apply { maxRequestsPerHost = ${MAX_REQUESTS_PER_HOST} })
        .build()
    }`;

function addClientFactory(source) {
  if (source.includes(FACTORY_STATEMENT)) return source;
  if (!source.includes(ANCHOR_STATEMENT)) {
    throw new Error(`MainApplication.kt has no "${ANCHOR_STATEMENT}" statement`);
  }
  return source.replace(ANCHOR_STATEMENT, ANCHOR_STATEMENT + FACTORY_STATEMENT);
}

module.exports = (config) =>
  withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = addClientFactory(modConfig.modResults.contents);
    return modConfig;
  });
