/** Validates the build's `API_URL` setting and removes its trailing slash. */
export function resolveApiUrl(
  value: string | undefined,
  { requiresHttps }: { requiresHttps: boolean },
): string {
  const apiUrl = value?.trim().replace(/\/+$/, '') ?? '';
  const pattern = requiresHttps ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
  if (!pattern.test(apiUrl)) {
    const schemes = requiresHttps ? 'https://' : 'http:// or https://';
    throw new Error(`API_URL must start with ${schemes}, but is "${apiUrl}"; see docs/devices.md`);
  }
  return apiUrl;
}
