import { readFile } from 'node:fs/promises';

/** What a holder does and sees on the portfolio's screens. */
export function portfolioOn(page) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const field = (label) => page.getByLabel(label, { exact: true });
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true }).first();

  async function fill(fields) {
    for (const [label, value] of Object.entries(fields)) await field(label).fill(value);
  }

  async function pickFile(name, file) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(name).click()]);
    await chooser.setFiles(file);
  }

  return {
    button,
    field,
    fill,
    press: (name) => button(name).click(),
    choose: (name) => page.getByRole('radio', { name, exact: true }).click(),
    sees: (words) => text(words).waitFor(),
    seesStat: (label, value) =>
      text(label).locator('..').getByText(value, { exact: true }).waitFor(),
    seesValue: (label, value) =>
      field(label)
        .and(page.locator(`[value="${value}"]`))
        .waitFor(),
    pointAtChart: (position) =>
      page
        .getByRole('img', { name: /^Value against cost/ })
        .locator('svg')
        .hover({ position }),
    fillStorage: () =>
      page.evaluate(() => {
        Storage.prototype.setItem = () => {
          throw new DOMException('Full', 'QuotaExceededError');
        };
      }),
    returnToApp: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),

    async save(fields = {}) {
      await fill(fields);
      await button('Save').click();
      await field('Amount').waitFor({ state: 'detached' });
    },

    pickFile,
    upload: (name, content) =>
      pickFile(name, { name: 'chosen-file', mimeType: 'text/plain', buffer: Buffer.from(content) }),

    async download(name) {
      const [file] = await Promise.all([page.waitForEvent('download'), button(name).click()]);
      return readFile(await file.path(), 'utf8');
    },
  };
}
