interface JsonRequest {
  method?: 'GET' | 'POST' | 'PATCH';
  body?: unknown;
  accessToken?: string;
}

/** Calls the server and returns its JSON response. Throws on a status outside 2xx. */
export async function requestJson<Result>(
  url: string,
  { method = 'POST', body, accessToken }: JsonRequest,
): Promise<Result> {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}
