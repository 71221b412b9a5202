const { rm } = require('node:fs/promises');

module.exports = async function stopServer() {
  await global.previewServer.close();
  await rm(global.previewServer.config.build.outDir, { recursive: true });
};
