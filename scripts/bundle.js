const { execFileSync } = require('node:child_process');
const { mkdirSync, readFileSync, rmSync, statSync } = require('node:fs');
const path = require('node:path');
const { findToolingSources } = require('./findToolingSources');

const HERMESC_FILES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const hermescPath = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_FILES[process.platform],
);

function runCommand(command, args) {
  execFileSync(command, args, { stdio: 'inherit' });
}

/** Runs the steps of a native release build that need no SDK. */
function buildReleaseBundle(platform) {
  const outputDirectory = path.join('output', 'bundles', platform);
  const [bundlePath, sourceMapPath, bytecodePath] = ['index.js', 'index.js.map', 'index.hbc'].map(
    name => path.join(outputDirectory, name),
  );
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const toolingSources = findToolingSources(sources, process.cwd());
  if (toolingSources.length > 0) {
    throw new Error(`${bundlePath} contains development files:\n${toolingSources.join('\n')}`);
  }

  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${sources.length} modules, ${statSync(bytecodePath).size} bytes`);
}

['android', 'ios'].forEach(buildReleaseBundle);
