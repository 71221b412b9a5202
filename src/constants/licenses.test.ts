import { dependencies } from '../../package.json';
import packageLock from '../../package-lock.json';
import { LICENSES } from './licenses';

const lockedPackages: Record<string, { version: string; license?: string }> = packageLock.packages;

test.each(Object.keys(dependencies))('lists %s under the license that it declares', name => {
  const license = LICENSES.find(({ copyrightsByComponent }) => name in copyrightsByComponent);

  expect(license?.id).toBe(lockedPackages[`node_modules/${name}`]?.license);
});
