module.exports = require('@twomugs/mobile-app/createMetroConfig.cjs')(__dirname);
