/** The headings and the orders' numbers that the list shows, from the top. A list reuses its rows, so the page's order is not theirs. */
export async function linesOf({ page }) {
  const shown = page.getByRole('heading', { level: 2 }).or(page.getByText(/^#\d+$/));
  return shown.filter({ visible: true }).evaluateAll((nodes) =>
    nodes
      .map((node) => ({
        top: node.getBoundingClientRect().top,
        text: node.innerText.trim().replace(/\s+/g, ' '),
      }))
      .sort((a, b) => a.top - b.top)
      .map(({ text }) => text),
  );
}

/** The button beside an order's row. */
export const stepOf = (app, number, name) =>
  app
    .button(new RegExp(`^#${number} `))
    .locator('..')
    .getByRole('button', { name, exact: true });

/** Gives the function that says how many taps the page has had since it last said. */
export async function countTaps({ page }) {
  await page.evaluate(() => {
    window.taps = [];
    window.addEventListener('pointerdown', (tap) => window.taps.push(tap), true);
  });
  return () => page.evaluate(() => window.taps.splice(0).length);
}
