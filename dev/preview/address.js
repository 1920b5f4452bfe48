const HOST = '127.0.0.1';
const PORT = Number(process.env.PREVIEW_PORT || 8090);
const PREVIEW_URL = `http://${HOST}:${PORT}`;
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';

module.exports = { BUNDLE_PATH, HOST, PORT, PREVIEW_URL };
