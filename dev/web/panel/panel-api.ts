export async function panelApi<Reply>(path: string, body?: object): Promise<Reply> {
  const response = await fetch(
    `/panel-api${path}`,
    body && {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  const reply = await response.json();
  if (!response.ok) throw new Error(reply.message);
  return reply;
}
