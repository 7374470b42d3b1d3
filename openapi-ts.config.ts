import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/shared/api/generated',
  logs: { level: 'silent' },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    '@hey-api/typescript',
    { name: '@hey-api/sdk', auth: false },
    { name: 'zod', responses: false, requests: false },
  ],
});
