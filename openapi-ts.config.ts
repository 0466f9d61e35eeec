import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./apps/api/openapi.json",
  output: "packages/api-client/src",
  plugins: [
    { name: "@hey-api/client-fetch", includeInEntry: true },
    { name: "zod", includeInEntry: true },
    { name: "@hey-api/sdk", validator: { response: true } },
  ],
});
