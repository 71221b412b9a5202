const { findToolingSources } = require('../../scripts/findToolingSources');

test.each([
  'benchmark/run.js',
  'dev/fakes/createFakeMailer.ts',
  'src/domain/duration.test.ts',
  'test/device/shareMock.ts',
])('reports %s in a release bundle', file => {
  expect(findToolingSources([`/project/${file}`], '/project')).toEqual([file]);
});

test.each(['App.tsx', 'src/services/device/mailer.ts', 'node_modules/library/dev/index.js'])(
  'accepts %s in a release bundle',
  file => {
    expect(findToolingSources([`/test/project/${file}`], '/test/project')).toEqual([]);
  },
);
