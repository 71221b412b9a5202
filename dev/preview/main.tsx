import { createPageRoot } from '../createPageRoot';
import { Preview } from './Preview';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from './previewSettings';
import { installDemoData, openWorld } from './world';

async function startPreview(): Promise<void> {
  const world = await openWorld();
  const storedSettings = readSettings();
  if (!storedSettings) {
    await installDemoData(world);
    writeSettings(DEFAULT_SETTINGS);
  }
  createPageRoot().render(
    <Preview world={world} initialSettings={storedSettings ?? DEFAULT_SETTINGS} />,
  );
}

startPreview();
