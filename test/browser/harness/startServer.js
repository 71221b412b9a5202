const { mkdtemp } = require('node:fs/promises');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Serves a bundle, because Vite's dev server sends hundreds of modules to each new page. */
module.exports = async function startServer(_globalConfig, { rootDir, globals }) {
  const { build, preview } = await import('vite');
  // React reports warnings only in its development build.
  const { buildMode = 'development' } = globals;
  process.env.NODE_ENV = buildMode;
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'craftslip-preview-'));
  const config = {
    configFile: path.join(rootDir, 'dev/vite.config.mts'),
    mode: buildMode,
    define: { __DEV__: String(buildMode === 'development') },
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false, reportCompressedSize: false },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);

  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  global.previewServer = server;
};
