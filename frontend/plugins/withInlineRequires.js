/**
 * Runs each module when it is first used, not at launch. A module that has to act by itself, as by subscribing to
 * something, then needs a bare import.
 *
 * @param {import('expo/metro-config').MetroConfig} config
 * @returns {import('expo/metro-config').MetroConfig}
 */
module.exports = function withInlineRequires(config) {
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
