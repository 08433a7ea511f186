import axios from 'axios';

const TIMEOUT_MS = 20_000;

/** Posts JSON to a node. Its errors leave out the request, which holds the node's password. */
export async function postToNode(url: string, body: unknown, timeout = TIMEOUT_MS) {
  try {
    return (await axios.post<unknown>(url, body, { timeout, proxy: false, maxRedirects: 0 })).data;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    throw new Error(`The node did not answer: ${error.response?.status ?? error.code}`);
  }
}
