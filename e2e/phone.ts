import { chromium, type Browser, type Page } from 'playwright-core';
import { findBrowser } from '../scripts/browser.js';

export const webRoot = new URL('../dist/web', import.meta.url).pathname;

/** A moving picture and a tone in place of a camera and microphone. A page still needs leave to use them. */
const FAKE_CAMERA = ['--use-fake-device-for-media-stream', '--allow-loopback-in-peer-connection'];

export function launchBrowser() {
  return chromium.launch({
    executablePath: findBrowser(),
    args: ['--disable-background-networking', '--disable-quic', ...FAKE_CAMERA],
  });
}

export interface PhoneOptions {
  /** Starts signed in with these tokens. */
  as?: { accessToken: string; refreshToken: string };
  width?: number;
  language?: 'en' | 'zh';
  dark?: boolean;
  textScale?: number;
  timezoneId?: string;
  /** Goes after the server's address, such as `/#setup=…`. */
  path?: string;
}

type Name = string | RegExp;

const startingWith = (name: Name) =>
  typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}($|,)`) : name;

/** The real app in a phone-sized Chromium page, driven by what a screen reader would find. */
export class Phone {
  errors: string[] = [];

  constructor(readonly page: Page) {
    page.setDefaultTimeout(30_000);
    page.on('pageerror', error => this.errors.push(error.stack ?? error.message));
  }

  static async open(browser: Browser, url: string, options: PhoneOptions = {}) {
    const {
      as,
      width = 390,
      language = 'en',
      dark,
      textScale = 1,
      timezoneId = 'Asia/Shanghai',
      path = '/',
    } = options;
    const context = await browser.newContext({
      viewport: { width, height: 844 },
      locale: language === 'zh' ? 'zh-CN' : 'en-GB',
      colorScheme: dark ? 'dark' : 'light',
      timezoneId,
    });
    const phone = new Phone(await context.newPage());
    if (as || textScale !== 1) await phone.store(url, { textScale, accountKey: as ? 'test' : null }, as);
    await phone.page.goto(url + path);
    return phone;
  }

  /** Writes what an earlier run of the app would have left. */
  private async store(url: string, state: object, as: PhoneOptions['as']) {
    await this.page.goto(`${url}/health`);
    const tokens = as && {
      accessToken: as.accessToken,
      refreshToken: as.refreshToken,
      serial: 0,
      requestId: 'first',
    };
    await this.page.evaluate(`new Promise(resolve => {
      if (${Boolean(tokens)}) localStorage.setItem('secret.tokens', ${JSON.stringify(JSON.stringify(tokens ?? null))});
      const opening = indexedDB.open('smart-community', 1);
      opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
      opening.onsuccess = () => {
        const write = opening.result.transaction('entries', 'readwrite');
        write.objectStore('entries').put(${JSON.stringify(JSON.stringify({ state, version: 1 }))}, 'settings');
        write.oncomplete = resolve;
      };
    })`);
  }

  /** The topmost control whose label is `name`, or begins with `name` and a comma. */
  control(name: Name) {
    const [first, ...others] = (['button', 'radio', 'checkbox', 'switch', 'tab', 'link'] as const).map(role =>
      this.page.getByRole(role, { name: startingWith(name) }),
    );
    return others.reduce((any, locator) => any.or(locator), first).last();
  }

  /** Taps each in turn. */
  async tap(...names: Name[]) {
    for (const name of names) await this.control(name).click();
  }

  async fill(fields: Record<string, string>) {
    for (const [label, value] of Object.entries(fields)) {
      await this.page
        .getByLabel(label, { exact: true })
        .and(this.page.locator('input:visible, textarea:visible'))
        .last()
        .fill(value);
    }
  }

  /** Taps a control that opens the file picker, and picks these. */
  async pick(name: Name, ...files: { name: string; mimeType: string; buffer: Buffer }[]) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(name)]);
    await chooser.setFiles(files);
  }

  text(text: Name) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Fails unless the text appears. */
  async sees(text: Name) {
    await this.text(text)
      .first()
      .waitFor()
      .catch(async () => {
        throw new Error(
          `Never saw ${text}. ${this.errors.join('\n')}\nThe screen says:\n${await this.page.innerText('body')}`,
        );
      });
  }

  /** Fails unless the text is gone, or goes. */
  async missing(text: Name) {
    await this.text(text).first().waitFor({ state: 'detached' });
  }

  /** Cuts the app off from the API and the socket, while its own files still load, as on a phone. */
  async loseSignal() {
    await this.page.route('**/*', route =>
      route.request().resourceType() === 'fetch' ? route.abort() : route.fallback(),
    );
    await this.page.routeWebSocket(/socket\.io/, socket => socket.close());
  }

  async allowCamera() {
    await this.page.context().grantPermissions(['camera', 'microphone']);
    return this;
  }

  close() {
    return this.page.context().close();
  }
}
