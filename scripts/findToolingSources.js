const path = require('node:path');

const TOOLING_PATH = /^(benchmark|dev|scripts|test)\/|^src\/.*\.test\.tsx?$/;

/** Returns the `sources` of a source map that must not ship, relative to `projectDirectory`. */
function findToolingSources(sources, projectDirectory) {
  return sources
    .map(source => path.relative(projectDirectory, path.resolve(projectDirectory, source)))
    .map(source => source.replaceAll(path.sep, '/'))
    .filter(source => TOOLING_PATH.test(source));
}

module.exports = { findToolingSources };
