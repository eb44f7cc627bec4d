/** The messaging extension and the voice assistant. */
module.exports = (config) => config;
