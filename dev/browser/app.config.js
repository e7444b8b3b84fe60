module.exports = {
  name: 'Quanh',
  slug: 'quanh',
  platforms: ['web'],
  web: { favicon: '../../assets/brand/favicon.png' },
};
