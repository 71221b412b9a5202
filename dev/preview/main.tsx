import { createPageRoot } from '../createPageRoot';
import { installDemoData, openEnvironment } from './environment';
import { Preview } from './Preview';
import { DEFAULT_SETTINGS, readSettings, writeSettings } from './previewSettings';

async function startPreview(): Promise<void> {
  const environment = await openEnvironment();
  const storedSettings = readSettings();
  if (!storedSettings) {
    await installDemoData(environment);
    writeSettings(DEFAULT_SETTINGS);
  }
  createPageRoot().render(
    <Preview environment={environment} initialSettings={storedSettings ?? DEFAULT_SETTINGS} />,
  );
}

startPreview();
