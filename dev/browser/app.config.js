module.exports = {
  name: 'Quanh',
  slug: 'quanh',
  platforms: ['web'],
  web: { favicon: require.resolve('../../assets/brand/favicon.png') },
};
