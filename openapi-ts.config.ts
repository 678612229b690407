import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'app/Generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true, baseUrl: false },
    { name: 'zod', requests: false, dates: { offset: true } },
    { name: '@hey-api/sdk', client: false, validator: { response: 'zod' } },
  ],
});
