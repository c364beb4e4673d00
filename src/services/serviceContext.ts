import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../config/network';
import type { DeviceAdapters } from '../device/types';
import type { SocketFactory } from './realtimeConnection';

export interface ServiceOptions {
  device: DeviceAdapters;
  apiUrl: string;
  httpAdapter?: AxiosAdapter;
  createSocket?: SocketFactory;
}

/** The extra argument of every thunk. */
export interface ServiceContext {
  device: DeviceAdapters;
  apiUrl: string;
  httpClient: AxiosInstance;
  createSocket: SocketFactory;
  /** A copy of the keychain entry, kept outside the state that is persisted. */
  token: string | null;
}

export function createServiceContext({
  device,
  apiUrl,
  httpAdapter,
  createSocket = url => new WebSocket(url),
}: ServiceOptions): ServiceContext {
  const httpClient = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads a list from repeated keys: make=Honda&make=TVS.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
  return { device, apiUrl, httpClient, createSocket, token: null };
}
