/** Keeps the requests that match `url` pending. After the returned function is called, they fail. */
export async function holdRequests(page, url) {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await page.route(url, async route => {
    await failure;
    await route.abort();
  });
  return failRequests;
}
