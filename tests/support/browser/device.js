import { execSync } from 'node:child_process';
import { chromium } from 'playwright-core';

const LOCALES = { fr: 'fr-MA', ar: 'ar-MA', en: 'en-GB' };

/** A name for this machine that the browser does not trust as it does localhost. */
export const SHOP_NETWORK_NAME = 'counter.test';

export const launchChromium = () =>
  chromium.launch({
    executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
    args: [
      '--disable-gpu',
      '--no-proxy-server',
      '--disable-quic',
      `--host-resolver-rules=MAP ${SHOP_NETWORK_NAME} 127.0.0.1`,
    ],
  });

/** A small phone, far from Morocco's time zone, with the app open. `account` signs it in beforehand. */
export async function openDevice(browser, url, { account, locale = 'en', path = '/', ...options } = {}) {
  const localStorage = account ? [{ name: 'account.session', value: JSON.stringify(account) }] : [];
  const context = await browser.newContext({
    viewport: { width: 360, height: 740 },
    locale: LOCALES[locale] ?? locale,
    timezoneId: 'Pacific/Auckland',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(30_000);
  const page = await context.newPage();

  const faults = [];
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
  );
  await page.goto(url + path);

  const exact = (name) => ({ name, exact: typeof name === 'string' });
  const text = (wanted) =>
    page.getByText(wanted, { exact: typeof wanted === 'string' }).filter({ visible: true });
  const button = (name) => page.getByRole('button', exact(name));
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

  return {
    page,
    context,
    faults,
    text,
    button,
    field,
    see: (wanted) => text(wanted).first().waitFor(),
    lose: (wanted) => text(wanted).first().waitFor({ state: 'hidden' }),
    tap: (name) => button(name).last().click(),
    choose: (name) => page.getByRole('radio', exact(name)).click(),
    tab: (name) => page.getByRole('tab', { name }).last().click(),
    async fill(values) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    async pickFiles(name, files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(name).click()]);
      await chooser.setFiles(files);
    },
    /** The next such request reaches the server, and its reply never comes back. */
    async loseReply(method, path) {
      let lost = false;
      await page.route(`**/api${path}`, async (route) => {
        if (lost || route.request().method() !== method) return route.fallback();
        lost = true;
        await route.fetch();
        return route.abort();
      });
    },
  };
}
