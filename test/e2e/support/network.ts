/**
 * Lets the next matching request reach the server, and withholds the response from the page.
 * `received` resolves once the server has responded, with a function that delivers the response.
 */
export async function holdNextResponse(page, url) {
  let resolveReceived;
  const received = new Promise((resolve) => (resolveReceived = resolve));
  let isHolding = false;
  await page.route(url, async (route) => {
    if (isHolding) return route.fallback();
    isHolding = true;
    const response = await route.fetch();
    resolveReceived(() => route.fulfill({ response }));
  });
  return { received };
}
