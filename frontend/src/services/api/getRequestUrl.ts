import axios from 'axios';
import type { HttpRequest } from './HttpClient';

/** Returns the path with its query string, which identifies a cached response. */
export function getRequestUrl({ url, params }: HttpRequest): string {
  return axios.getUri({ url, params });
}
