module.exports = {
  name: 'Twomugs',
  slug: 'twomugs-dev',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { favicon: require.resolve('@twomugs/mobile-app/assets/favicon.png') },
};
