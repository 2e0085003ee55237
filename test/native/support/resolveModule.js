const resolveWithoutNativeWorklets = require('react-native-worklets/jest/resolver');

function selectReactNativeEntry(manifest) {
  return { ...manifest, main: manifest['react-native'] };
}

/** Loads Gesture Handler from source, as Metro does: Babel misses worklets in its CommonJS build. */
module.exports = function resolveModule(request, options) {
  const packageFilter = request.startsWith('react-native-gesture-handler')
    ? selectReactNativeEntry
    : options.packageFilter;
  return resolveWithoutNativeWorklets(request, { ...options, packageFilter });
};
