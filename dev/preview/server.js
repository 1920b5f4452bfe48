const { readFile } = require('node:fs/promises');
const path = require('node:path');
const Metro = require('metro');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');
const { BUNDLE_PATH, HOST, PREVIEW_URL } = require('./address');

const resolvePath = relativePath => path.resolve(__dirname, relativePath);

const renderPage = async () => {
  const template = await readFile(resolvePath('index.html'), 'utf8');
  return template.replace('%BUNDLE_PATH%', BUNDLE_PATH);
};

const compileTailwindCss = async () => {
  const inputPath = resolvePath('../../global.css');
  const processor = postcss(
    tailwindcss(resolvePath('../../tailwind.config.js')),
  );
  const { css } = await processor.process(await readFile(inputPath), {
    from: inputPath,
  });
  return css;
};

const createFileRoute = (pathname, contentType, filePath) => ({
  pathname,
  contentType,
  getBody: () => readFile(filePath),
});

const ROUTES = [
  { pathname: '/', contentType: 'text/html', getBody: renderPage },
  {
    pathname: '/tailwind.css',
    contentType: 'text/css',
    getBody: compileTailwindCss,
  },
  createFileRoute('/preview.css', 'text/css', resolvePath('preview.css')),
  createFileRoute(
    '/sql.wasm',
    'application/wasm',
    require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
  ),
  ...['Regular', 'Medium', 'Bold'].map(weight =>
    createFileRoute(
      `/fonts/RedditSans-${weight}.ttf`,
      'font/ttf',
      resolvePath(`../../assets/fonts/RedditSans-${weight}.ttf`),
    ),
  ),
];

const handleRequest = async (request, response, next) => {
  // Also applies to Metro's responses, so that a reload picks up every edit.
  response.setHeader('Cache-Control', 'no-cache');
  const [pathname] = request.url.split('?');
  const route = ROUTES.find(candidate => candidate.pathname === pathname);
  if (!route) {
    next();
    return;
  }
  try {
    const body = await route.getBody();
    response.writeHead(200, { 'Content-Type': route.contentType }).end(body);
  } catch (error) {
    next(error);
  }
};

const startServer = async () => {
  const config = await Metro.loadConfig({
    config: resolvePath('metro.config.js'),
  });
  await Metro.runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [handleRequest],
  });
  console.log(
    `Browser preview: ${PREVIEW_URL} (the first build takes about a minute)`,
  );
};

startServer().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `${PREVIEW_URL} is in use. Set PREVIEW_PORT to another port.`
      : error,
  );
  process.exit(1);
});
