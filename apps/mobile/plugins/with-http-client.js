const { withMainApplication } = require('expo/config-plugins');

const ON_CREATE = '    super.onCreate()\n';

// OkHttp runs five calls to a host, and a bet holds one through its delay, so a cancel could queue behind bets.
// Only a ping finds a dead HTTP/2 connection: an aborted call leaves it in the pool.
// There is no read timeout, since the app times each call itself.
const SET_FACTORY = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .dispatcher(okhttp3.Dispatcher().apply { maxRequests = 256; maxRequestsPerHost = 256 })
        .pingInterval(5, java.util.concurrent.TimeUnit.SECONDS)
        .connectTimeout(8, java.util.concurrent.TimeUnit.SECONDS)
        .writeTimeout(8, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }
`;

module.exports = (config) =>
  withMainApplication(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(ON_CREATE)) throw new Error('MainApplication has no onCreate in which to set up OkHttp.');
    if (!contents.includes(SET_FACTORY)) mod.modResults.contents = contents.replace(ON_CREATE, ON_CREATE + SET_FACTORY);
    return mod;
  });
