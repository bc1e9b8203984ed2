import path from 'node:path';
import type { Locator, Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import { createI18n } from '../../src/i18n/createI18n';
import type { Variant } from './variants';

/** Longer than the slowest entrance animation. */
const ANIMATION_TIMEOUT_MS = 600;

type Role = Parameters<Page['getByRole']>[0];

export type PreviewDriver = ReturnType<typeof createPreviewDriver>;
export type Flow = (driver: PreviewDriver) => Promise<void>;

interface PreviewDriverOptions {
  page: Page;
  baseUrl: string;
  variant: Variant;
  outputDirectory: string;
}

/** Operates the preview through its accessible roles and labels, in the variant's language. */
export function createPreviewDriver({ page, baseUrl, variant, outputDirectory }: PreviewDriverOptions) {
  const { language, insetTop, insetBottom, textScale } = variant;

  /** Matches the whole label, or the part before a comma. */
  function findControl(label: string, role: Role = 'button'): Locator {
    return page.getByRole(role, { name: new RegExp(`^${escapeRegExp(label)}(,|$)`) }).first();
  }

  const waitForAnimations = () => page.waitForTimeout(ANIMATION_TIMEOUT_MS);

  return {
    page,
    language,
    t: createI18n(language).t,
    findControl,
    waitForAnimations,

    /** `query` holds the parameters that dev/README.md lists. */
    async openPreview(query: string) {
      await page.goto(
        `${baseUrl}/?${query}&seed=1&language=${language}&insetTop=${insetTop}&insetBottom=${insetBottom}`,
      );
      await page.getByRole('button').first().waitFor();
      if (textScale !== 1) await page.evaluate(scaleText, textScale);
    },

    async pressControl(label: string, role?: Role) {
      await findControl(label, role).click();
    },

    async scrollToHeading(heading: string) {
      await findControl(heading, 'heading').evaluate((element) => {
        element.style.scrollMarginTop = '16px';
        element.scrollIntoView();
      });
    },

    async saveScreenshot(name: string) {
      await waitForAnimations();
      await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    },
  };
}

/** Runs in the page. A browser has no system text size, so this scales every text. An icon has no line height. */
function scaleText(textScale: number) {
  const scaledSizes = new WeakMap<Element, string>();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="line-height"], input')) {
      if (scaledSizes.get(element) === element.style.fontSize) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * textScale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * textScale}px`;
      scaledSizes.set(element, element.style.fontSize);
    }
  }).observe(document.body, { childList: true, attributeFilter: ['style'], subtree: true });
  // Triggers the observer for the text that is already shown.
  document.body.append('');
}
