/** How many times the chart's candle layer changes during `work`. */
export async function candleRedraws(page, work) {
  const changes = await page.getByTestId('candles').evaluateHandle((layer) => {
    const seen = [];
    const everything = { subtree: true, childList: true, attributes: true, characterData: true };
    new MutationObserver((records) => seen.push(...records)).observe(layer, everything);
    return seen;
  });
  await work();
  return changes.evaluate(({ length }) => length);
}
