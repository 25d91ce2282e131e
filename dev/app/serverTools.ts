import axios from 'axios';
import type { DevTools } from './devBackend';

export function createServerTools(serverUrl: string): DevTools {
  const http = axios.create({ baseURL: `${serverUrl}/dev`, timeout: 10_000 });
  return {
    latestCode: async (email) => (await http.get('/code', { params: { email } })).data,
    control: (name, email) => http.post(`/${name}`, { email }),
    purchase: async (productId, accountId) => (await http.post('/purchases', { productId, accountId })).data,
    purchases: async (accountId) => (await http.get('/purchases', { params: { accountId } })).data,
  };
}
