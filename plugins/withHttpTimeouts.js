const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

// The read timeout exceeds the app's request timeout of 45 s, and the 30 s between the heartbeats of a Firestore listener.
// The client has no HTTP cache: several libraries call this factory, and OkHttp allows one cache per directory.
const FACTORY_SOURCE = `\
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      val seconds = java.util.concurrent.TimeUnit.SECONDS
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .connectTimeout(20, seconds)
        .writeTimeout(30, seconds)
        .readTimeout(60, seconds)
        .pingInterval(20, seconds)
        .build()
    }`;

/**
 * React Native's Android HTTP client has no timeouts and no ping. After a change of network, every retry
 * would reuse the same dead HTTP/2 connection.
 */
module.exports = function withHttpTimeouts(config) {
  return withMainApplication(config, (applicationConfig) => {
    // The factory must be set before React Native loads and creates its first client.
    applicationConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'http-timeouts',
      src: applicationConfig.modResults.contents,
      newSrc: FACTORY_SOURCE,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return applicationConfig;
  });
};
