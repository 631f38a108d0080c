const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) => {
  // A browser draws the same icons with no react-native-svg in between.
  const wanted = platform === 'web' ? name.replace(/^lucide-react-native\//, 'lucide-react/') : name;
  return context.resolveRequest(context, wanted, platform);
};

// Escaped, each Arabic letter would take six bytes.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = withNativeWind(config, { input: './src/global.css', inlineRem: 16 });
