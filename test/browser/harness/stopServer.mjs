import { rm } from 'node:fs/promises';

export default async function stopServer() {
  await global.previewServer.close();
  await rm(global.previewServer.config.build.outDir, { recursive: true });
}
