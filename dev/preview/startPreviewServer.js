const fs = require('node:fs');
const path = require('node:path');
const Metro = require('metro');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const HOST = '127.0.0.1';
const BUNDLE_PATH = '/dev/preview/main.bundle?platform=web&dev=true';

function findStaticFile(url) {
  const fontName = url.match(/^\/fonts\/(Inter-\w+\.ttf)$/)?.[1];
  if (fontName) {
    return {
      filePath: path.join(PROJECT_DIRECTORY, 'src/assets/fonts', fontName),
      contentType: 'font/ttf',
    };
  }
  return url.split('?')[0] === '/'
    ? {filePath: path.join(__dirname, 'index.html'), contentType: 'text/html'}
    : null;
}

function serveStaticFile(request, response, next) {
  const file = findStaticFile(request.url);
  if (!file || !fs.existsSync(file.filePath)) {
    next();
    return;
  }
  response.setHeader('Content-Type', file.contentType);
  response.end(fs.readFileSync(file.filePath));
}

/** Maps react-native to react-native-web, and replaces nothing else. */
function createWebResolver(resolver) {
  return {
    ...resolver,
    platforms: [...resolver.platforms, 'web'],
    resolveRequest: (context, moduleName, platform) =>
      resolver.resolveRequest(
        {
          ...context,
          preferNativePlatform: false,
          mainFields: ['browser', 'module', 'main'],
        },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  };
}

/** Serves the preview on `port` (0 picks a free one), and resolves with its URL once it is built. */
async function startPreviewServer(port) {
  const config = await Metro.loadConfig({
    config: path.join(PROJECT_DIRECTORY, 'metro.config.js'),
  });
  const {httpServer} = await Metro.runServer(
    {
      ...config,
      server: {...config.server, port},
      resolver: createWebResolver(config.resolver),
      reporter: {update() {}},
    },
    {host: HOST, unstable_extraMiddleware: [serveStaticFile]},
  );
  const url = `http://${HOST}:${httpServer.address().port}`;

  const response = await fetch(url + BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `the preview bundle failed with status ${response.status}: ${body}`,
    );
  }
  return url;
}

module.exports = {startPreviewServer};
