import concurrently from "concurrently";

// Raw mode gives Expo the terminal, which it needs for its QR code and keys.
const { commands, result } = concurrently(
  ["npm run --silent dev:api", "npm run --silent dev:app"],
  {
    raw: true,
    successCondition: "command-1",
  },
);
const [api, app] = commands;

// The app runs without the API, but Expo keeps Ctrl+C to itself, so its exit stops the API.
app.close.subscribe(() => api.kill("SIGINT"));

result.catch(() => {
  process.exitCode = 1;
});
