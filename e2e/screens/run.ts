// Saves a picture of every screen: npm run screens -- [tour…] [--look name]
import { sampleSignIn } from '@smart-community/core/accounts/sign-in';
import { readSettings } from '@smart-community/server/platform/settings';
import { readdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { ApiClient } from '../../cli/api-client';
import { startDemo } from '../../cli/demo/demo';
import { faultsOn, settled } from '../inspect';
import { launchBrowser, Phone, webRoot, type PhoneOptions } from '../phone';

const looks: Record<string, PhoneOptions> = {
  light: {},
  'dark-zh': { dark: true, language: 'zh', width: 360 },
  large: { textScale: 2, width: 360 },
  desk: { width: 1280 },
};

/** One tour's pictures side by side. */
async function saveSheet(files: string[], width: number, path: string) {
  const [columns, cell] = [Math.min(files.length, width > 500 ? 2 : 5), { width: width + 16, height: 860 }];
  const size = { width: columns * cell.width, height: Math.ceil(files.length / columns) * cell.height };
  const placed = files.map((input, index) => ({
    input,
    left: (index % columns) * cell.width + 8,
    top: Math.floor(index / columns) * cell.height + 8,
  }));
  await sharp({ create: { ...size, channels: 3, background: '#94A3B8' } })
    .composite(placed)
    .toFile(path);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { look: { type: 'string', multiple: true } },
});
const tours =
  positionals.length > 0
    ? positionals
    : readdirSync(new URL('tours', import.meta.url)).map(file => file.replace('.ts', ''));
const browser = await launchBrowser();

for (const lookName of values.look ?? Object.keys(looks)) {
  const look = looks[lookName];
  const demo = await startDemo({
    settings: readSettings({ PORT: '0', LOG_LEVEL: 'error' }),
    inMemory: true,
    rateLimits: false,
    webRoot,
  });
  for (const tour of tours) {
    const [phones, files]: [Phone[], string[]] = [[], []];
    try {
      await (
        await import(`./tours/${tour}.ts`)
      ).default({
        t: (en: string, zh: string) => (look.language === 'zh' ? zh : en),
        async open(key?: string) {
          const as = key ? await new ApiClient(demo.url).call(sampleSignIn, { body: { key } }) : undefined;
          return phones[phones.push(await Phone.open(browser, demo.url, { ...look, as })) - 1];
        },
        async shoot(phone: Phone, name: string) {
          await settled(phone);
          await phone.page.screenshot({ path: files[files.push(`screens/${lookName}/${name}.png`) - 1] });
          for (const fault of await faultsOn(phone)) console.error(`${name} (${lookName}): ${fault}`);
        },
      });
    } catch (error) {
      console.error(`${tour} (${lookName}) stopped: ${error.message}`);
      process.exitCode = 1;
    }
    for (const error of phones.flatMap(({ errors }) => errors)) console.error(error);
    await Promise.all(phones.map(phone => phone.close()));
    if (files.length > 0) await saveSheet(files, look.width ?? 390, `screens/${tour}-${lookName}.png`);
    console.log(`screens/${tour}-${lookName}.png: ${files.length} pictures`);
  }
  await demo.close();
}
await browser.close();
