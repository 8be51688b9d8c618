import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { useWorld } from '../testing/use-world';
import { launchBrowser, Phone, webRoot, type PhoneOptions } from './phone';

/** A server that serves the built app, and a way to open phones on it. An uncaught error in one fails the test. */
export function usePhones(options = {}) {
  const world = useWorld({ webRoot, ...options });
  const phones: Phone[] = [];
  let browser;
  beforeAll(async () => void (browser = await launchBrowser()));
  afterAll(() => browser.close());
  afterEach(async () => {
    const opened = phones.splice(0);
    await Promise.all(opened.map(phone => phone.close()));
    expect(opened.flatMap(({ errors }) => errors)).toEqual([]);
  });
  async function openPhone(phoneOptions?: PhoneOptions, url = world.url) {
    const phone = await Phone.open(browser, url, phoneOptions);
    phones.push(phone);
    return phone;
  }
  return { world, openPhone };
}
