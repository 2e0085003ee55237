module.exports = {
  name: 'Tallytent',
  slug: 'tallytent-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: require.resolve('../assets/logo.png') },
  plugins: [['expo-router', { sitemap: false }]],
  experiments: { reactCompiler: true },
};
