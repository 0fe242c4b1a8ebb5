const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (apiUrl && !apiUrl.startsWith('https://')) {
  throw new Error(`EXPO_PUBLIC_API_URL must start with https://, but it is "${apiUrl}"`);
}

module.exports = require('./create-metro-config')(__dirname);
