import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { DEFAULT_TIME_ZONE } from '../../../dev/fakes/createFakeClock';
import { findChromium } from './findChromium';

const ACTION_TIMEOUT_MS = 20_000;

const LAUNCH_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

/** The date and time pickers and Paper's buttons ask for that driver, which every phone has. */
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

let browserLaunch: Promise<Browser> | null = null;
const consoleProblems: string[] = [];

/** `openPage` calls this without `extraArguments`, unless the browser already runs. */
export function launchBrowser(extraArguments: string[] = []): Promise<Browser> {
  const args = [...LAUNCH_ARGUMENTS, ...extraArguments];
  browserLaunch ??= chromium.launch({ executablePath: findChromium(), args });
  return browserLaunch;
}

/** Opens a blank page in a browser context of its own, which shares no storage with others. */
export async function openPage(options: BrowserContextOptions): Promise<Page> {
  const browser = await launchBrowser();
  const page = await browser.newPage({
    baseURL: process.env.PREVIEW_URL,
    timezoneId: DEFAULT_TIME_ZONE,
    ...options,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => consoleProblems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !message.text().startsWith(NATIVE_DRIVER_WARNING)) {
      consoleProblems.push(message.text());
    }
  });
  return page;
}

/** Returns and forgets the warnings and errors of all pages. Any that remain fail the test. */
export function takeConsoleProblems(): string[] {
  return consoleProblems.splice(0);
}

export async function closePages(): Promise<void> {
  const browser = await browserLaunch;
  await Promise.all(browser?.contexts().map(context => context.close()) ?? []);
}

export async function closeBrowser(): Promise<void> {
  const browser = await browserLaunch;
  browserLaunch = null;
  await browser?.close();
}
