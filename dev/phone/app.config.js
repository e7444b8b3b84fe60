require('tsx/cjs');
const { buildAppConfig } = require('../../app.config.ts');

module.exports = buildAppConfig({ rootPath: '../..', apiUrl: undefined });
