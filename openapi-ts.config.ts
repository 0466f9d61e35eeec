import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./apps/api/openapi.json",
  // Deleting the directory would make a running Metro lose the package.
  output: { path: "packages/api-client/src", clean: false },
  plugins: [
    { name: "@hey-api/client-fetch", includeInEntry: true },
    { name: "zod", includeInEntry: true },
    { name: "@hey-api/sdk", validator: { response: true } },
  ],
});
