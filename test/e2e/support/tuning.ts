import { expect } from './app';

/**
 * An init script. Replaces the print dialog of each frame with a record of what it would print, in
 * `window.printedPage` of the app.
 */
export function recordPrinting() {
  window.print = () => {
    window.top.printedPage = {
      html: `<!doctype html>${document.documentElement.outerHTML}`,
      fontFamilies: [...document.fonts]
        .filter(({ status }) => status === 'loaded')
        .map(({ family }) => family),
    };
  };
}

/** Presses "Create the PDF", and opens the printed HTML in a page of its own. */
export async function printReport(page) {
  await page.getByTestId('tune-print').click();
  await expect.poll(() => page.evaluate(() => 'printedPage' in window)).toBe(true);
  const { html, fontFamilies } = await page.evaluate(() => window.printedPage);
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  return { reportPage, fontFamilies };
}

export async function countPdfPages(page, format) {
  const pdf = await page.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}
