import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { defineConfig, type Plugin } from 'vite';

const web = (file: string): string => join(import.meta.dirname, 'web', file);

/** Metro turns `require('x.png')` into an image source. So does this. */
const imageSources: Plugin = {
  name: 'image-sources',
  enforce: 'pre',
  load(id) {
    if (!/node_modules.*\.png$/.test(id)) return null;
    const image = readFileSync(id);
    const uri = `data:image/png;base64,${image.toString('base64')}`;
    const source = { uri, width: image.readUInt32BE(16), height: image.readUInt32BE(20) };
    return { code: `module.exports = ${JSON.stringify(source)};`, moduleType: 'js' };
  },
};

/** Lists the screens' files, for `web/main.js` to fetch ahead. */
const listScreens: Plugin = {
  name: 'list-screens',
  generateBundle(_options, bundle) {
    const files = Object.keys(bundle).filter(file => file.endsWith('.js'));
    this.emitFile({ type: 'asset', fileName: 'screens.json', source: JSON.stringify(files) });
  },
};

const precompress: Plugin = {
  name: 'precompress',
  enforce: 'post',
  async writeBundle({ dir = '' }, bundle) {
    for (const file of Object.keys(bundle).filter(name => /\.(js|ttf)$/.test(name))) {
      await this.fs.writeFile(join(dir, `${file}.gz`), gzipSync(readFileSync(join(dir, file))));
    }
  },
};

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: web(''),
  plugins: [imageSources, listScreens, precompress],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: web('react-native.js') },
      { find: 'react-native/Libraries/Blob/Blob', replacement: web('blob.js') },
      // ui-lib reaches these only for props that the kit never sets. Metro loads them on demand too.
      { find: /^.*\/incubator\/TouchableOpacity$|^react-native-reanimated$/, replacement: web('unused.js') },
    ],
  },
  build: {
    outDir: join(import.meta.dirname, '../../dist/web'),
    emptyOutDir: true,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true },
  },
});
