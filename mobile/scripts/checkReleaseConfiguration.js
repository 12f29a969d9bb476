// Gradle and Xcode run this script before a release build. It reads the same file as
// react-native-config: ENVFILE, or .env, relative to mobile/.
const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

function findConfigurationError(filePath) {
  if (!fs.existsSync(filePath)) return 'the file does not exist; see mobile/.env.example';
  const text = fs.readFileSync(filePath, 'utf8');
  if (/^[^#\n]*=.*#/m.test(text)) {
    return 'react-native-config reads a comment after a value as part of that value';
  }
  const { API_URL = '', MAPBOX_ACCESS_TOKEN = '' } = parseEnv(text);
  if (!/^https:\/\//i.test(API_URL) || !URL.canParse(API_URL)) {
    return `API_URL must be an https:// URL in a release build; received "${API_URL}"`;
  }
  if (MAPBOX_ACCESS_TOKEN !== '' && !MAPBOX_ACCESS_TOKEN.startsWith('pk.')) {
    return 'MAPBOX_ACCESS_TOKEN must be a public token (pk.*), because it is compiled into the app';
  }
  return null;
}

const filePath = path.resolve(__dirname, '..', process.env.ENVFILE || '.env');
const errorMessage = findConfigurationError(filePath);
if (errorMessage) {
  console.error(`error: ${filePath}: ${errorMessage}`);
  process.exitCode = 1;
}
