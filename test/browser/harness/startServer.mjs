import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';

/** Serves a bundle, because Vite's dev server sends hundreds of modules to each new page. */
export default async function startServer(_globalConfig, { rootDir }) {
  // React reports warnings only in its development build.
  process.env.NODE_ENV = 'development';
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'craftslip-preview-'));
  const config = {
    configFile: path.join(rootDir, 'dev/vite.config.mts'),
    mode: 'development',
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false, reportCompressedSize: false },
    preview: { host: '127.0.0.1', port: 0 },
  };
  await build(config);
  const server = await preview(config);

  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  global.previewServer = server;
}
