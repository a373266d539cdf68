const { createAppConfig } = require('../config/createAppConfig')

module.exports = {
  ...createAppConfig('..'),
  platforms: ['ios', 'android', 'web'],
  web: { name: 'Car Value Navigator', favicon: '../assets/images/icon.png' },
}
