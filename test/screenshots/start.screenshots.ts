import { METADATA_KEY } from '../../src/repository/metadata';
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
