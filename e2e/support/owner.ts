import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';

import { type APIRequestContext, expect } from '@playwright/test';

import type { MediaFile, Shop } from '../../src/api/generated';

export const PASSWORD = 'correct horse battery';

const OPEN_EVERY_DAY = Object.fromEntries(
  [0, 1, 2, 3, 4, 5, 6].map(weekday => [weekday, { open: '11:00', close: '19:00' }]),
);

export const DEMO_PASSWORD = 'danji-demo';
export const DEMO_EMAILS = { en: 'en@danji.example', ko: 'ko@danji.example' };

export type Language = keyof typeof DEMO_EMAILS;

/** A signed-in owner who prepares and inspects a test's data through the API. */
export class Owner {
  shop!: Shop;

  constructor(
    private readonly request: APIRequestContext,
    readonly email: string,
    readonly sessionToken: string,
  ) {}

  /** Returns the response's JSON. Fails the test if the server refuses the request. */
  async send(method: string, path: string, data?: object): Promise<any> {
    const headers = { Authorization: `Bearer ${this.sessionToken}` };
    const response = await this.request.fetch(path, { method, data, headers });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }

  async uploadImage(path: string): Promise<MediaFile> {
    const headers = { Authorization: `Bearer ${this.sessionToken}` };
    const multipart = { file: createReadStream(path) };
    const response = await this.request.post('/media', { multipart, headers });
    await expect(response).toBeOK();
    return response.json();
  }
}

async function startSession(
  request: APIRequestContext,
  path: string,
  credentials: { email: string; password: string },
): Promise<Owner> {
  const response = await request.post(path, { data: credentials });
  await expect(response).toBeOK();
  return new Owner(request, credentials.email, (await response.json()).sessionToken);
}

export async function createOwner(request: APIRequestContext, shopValues = {}): Promise<Owner> {
  const slug = `shop-${randomUUID().slice(0, 8)}`;
  const credentials = { email: `${slug}@danji.example`, password: PASSWORD };
  const owner = await startSession(request, '/auth/signup', credentials);
  owner.shop = await owner.send('POST', '/shop', {
    name: 'Butter Moon',
    phone: '02-555-0100',
    slug,
    language: 'en',
    hours: OPEN_EVERY_DAY,
    ...shopValues,
  });
  return owner;
}

export async function signInToDemoShop(
  request: APIRequestContext,
  language: Language,
): Promise<Owner> {
  const credentials = { email: DEMO_EMAILS[language], password: DEMO_PASSWORD };
  const owner = await startSession(request, '/auth/login', credentials);
  owner.shop = await owner.send('GET', '/shop');
  return owner;
}
