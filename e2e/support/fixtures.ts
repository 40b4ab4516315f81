import { test as base, expect } from '@playwright/test';
import { resolveLanguage } from '../../src/domain/language';
import { setInterfaceLanguage } from '../../src/localization/translate';

function defineDevice(width, height) {
  return { viewport: { width, height }, hasTouch: true };
}

export const SMALL_PHONE = defineDevice(320, 568);
export const PHONE = defineDevice(390, 844);
export const PHONE_LANDSCAPE = defineDevice(844, 390);
export const TABLET_PORTRAIT = defineDevice(820, 1180);
export const TABLET_LANDSCAPE = defineDevice(1180, 820);

/** Chromium keeps a row in view when the content above it changes size; devices do not. */
function disableScrollAnchoring() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('* { overflow-anchor: none; }');
  document.adoptedStyleSheets = [styleSheet];
}

export const test = base.extend({
  /** Makes `t` follow the device language, as it does in the app. */
  interfaceLanguage: [
    async ({ locale }, runTest) => {
      setInterfaceLanguage(resolveLanguage('device', new Intl.Locale(locale).language));
      await runTest();
    },
    { auto: true },
  ],
  /** Fails a test on an uncaught error, a console error or a request to another host. */
  pageProblems: [
    async ({ context, baseURL }, runTest) => {
      const problems = [];
      context.on('weberror', (webError) =>
        problems.push(`Uncaught error: ${webError.error().stack}`),
      );
      context.on('console', (message) => {
        if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
      });
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL)
          problems.push(`Request to ${url.href}`);
      });
      await context.addInitScript(disableScrollAnchoring);
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
