// Bundles the command, the server, its own pages and the gateway into dist/. Native modules stay outside.
import { build } from 'esbuild';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';

const { dependencies, optionalDependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

for (const name of existsSync('dist') ? readdirSync('dist') : []) {
  if (name !== 'web') rmSync(`dist/${name}`, { recursive: true });
}

const { metafile } = await build({
  entryPoints: {
    cli: 'cli/main.ts',
    'checkpoint-thread': 'apps/server/src/platform/database/checkpoint-thread.js',
  },
  outdir: 'dist',
  bundle: true,
  // A start then parses only what it needs.
  splitting: true,
  metafile: true,
  platform: 'node',
  target: 'node20.19',
  format: 'esm',
  external: [...Object.keys({ ...dependencies, ...optionalDependencies }), 'pg-native'],
  // Bundled CommonJS packages still call require() for Node's own modules.
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
  logLevel: 'warning',
});

// Once split off, a CommonJS package has only its default export. Tests run from source, and would not notice.
for (const [file, { imports }] of Object.entries(metafile.inputs)) {
  for (const { kind, path, original } of imports) {
    if (kind !== 'dynamic-import' || metafile.inputs[path]?.format !== 'cjs') continue;
    const lines = readFileSync(file, 'utf8').split('\n');
    if (lines.some(line => line.includes(`import('${original}')`) && !line.includes('default')))
      throw new Error(`${file} must use the default export of import('${original}')`);
  }
}

// The stream and door-station pages, which run in phones' web views and on old tablets.
await build({
  entryPoints: ['ts', 'css', 'html'].map(ending => `apps/server/pages/*.${ending}`),
  outdir: 'dist/pages',
  bundle: true,
  minify: true,
  target: ['chrome103', 'safari15'],
  loader: { '.html': 'copy' },
  logLevel: 'warning',
});
