import type { DevState } from '../server/devState';

export interface LatestEmail {
  code: string | null;
  to?: string;
}

async function requestJson<Body>(url: string, init?: RequestInit): Promise<Body> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} answered ${response.status}`);
  return (await response.json()) as Body;
}

export function fetchDevState(controlUrl: string): Promise<DevState> {
  return requestJson(`${controlUrl}/state`);
}

export function updateDevState(controlUrl: string, update: Partial<DevState>): Promise<DevState> {
  return requestJson(`${controlUrl}/state`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(update),
  });
}

export function fetchLatestEmail(controlUrl: string, to?: string): Promise<LatestEmail> {
  return requestJson(`${controlUrl}/mail/latest${to ? `?to=${encodeURIComponent(to)}` : ''}`);
}
