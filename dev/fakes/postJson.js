/** How an adapter, in the app or in the function, calls its fake. A refusal's `code` is kept. */
export async function postJson(url, body = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  const { result, refusal } = await response.json();
  if (refusal) throw Object.assign(new Error(`The fake refused: ${refusal}`), { code: refusal });
  return result;
}
