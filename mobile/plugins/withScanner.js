module.exports = (config) => config
