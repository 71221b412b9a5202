import { METADATA_KEY } from '../../src/repository/metadata';
import { takeConsoleProblems } from '../browser/harness/browser';
import { defineScenario } from './harness/defineScenario';

defineScenario('loading', { data: 'office' }, async ({ page, t, evaluate }) => {
  await evaluate(({ services, startApp }) => {
    services.keyValueStore.getMany = () => new Promise(() => {});
    startApp();
  });
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
});

defineScenario('storage-unreadable', { data: 'office' }, async ({ page, t, evaluate }) => {
  await evaluate(({ services, startApp }) => {
    services.keyValueStore.setReadsFailing(true);
    return startApp();
  });
  await page.getByText(t('startup.storageUnreadable.title')).waitFor();
});

defineScenario('newer-version', { data: 'office' }, async ({ page, t, evaluate }) => {
  await evaluate(({ services, startApp }, metadataKey) => {
    services.keyValueStore.values.set(metadataKey, JSON.stringify({ schemaVersion: 99 }));
    return startApp();
  }, METADATA_KEY);
  await page.getByText(t('startup.storageFromNewerVersion.title')).waitFor();
});

defineScenario('unexpected-error', { data: 'office' }, async ({ page, t, evaluate }) => {
  await evaluate(({ services: { keyValueStore }, startApp }) => {
    const { values } = keyValueStore;
    values.forEach((text, key) =>
      values.set(key, text.replace(/"dueDate":"[^"]+"/, '"dueDate":1')),
    );
    return startApp();
  });
  await page.getByText(t('startup.unexpectedError.title')).waitFor();
  // React reports the error that the boundary caught.
  takeConsoleProblems();
});
