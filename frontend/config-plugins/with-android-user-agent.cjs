const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

/** The native map requests tiles with Java's default User-Agent, which OpenStreetMap's servers refuse. */
module.exports = function withAndroidUserAgent(config, { userAgent }) {
  return withMainApplication(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'tarnway-user-agent',
      src: modConfig.modResults.contents,
      newSrc: `    System.setProperty("http.agent", ${JSON.stringify(userAgent)})`,
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
