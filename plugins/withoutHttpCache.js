// The native HTTP clients keep responses on disk, where a private feed would outlive its removal
// and "Delete all data", and would answer a refresh with stale events. JavaScript cannot turn
// those caches off, so this config plugin does it when the app starts.

const { withAppDelegate, withMainApplication } = require('expo/config-plugins');

const OK_HTTP_PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
// The builder that takes no Context is the one without a cache.
const ANDROID_STATEMENT = `${OK_HTTP_PROVIDER}.setOkHttpClientFactory { ${OK_HTTP_PROVIDER}.createClientBuilder().build() }`;
const IOS_STATEMENT = 'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)';

function createStatementInserter(statement, anchor) {
  return function insertStatement(config) {
    const { contents, path } = config.modResults;
    if (contents.includes(statement)) return config;
    if (!contents.includes(anchor)) throw new Error(`anchor "${anchor}" is not in ${path}`);
    config.modResults.contents = contents.replace(anchor, `${statement}\n    ${anchor}`);
    return config;
  };
}

module.exports = function withoutHttpCache(config) {
  const androidConfig = withMainApplication(
    config,
    createStatementInserter(ANDROID_STATEMENT, 'loadReactNative(this)'),
  );
  return withAppDelegate(
    androidConfig,
    createStatementInserter(IOS_STATEMENT, 'let delegate = ReactNativeDelegate()'),
  );
};
