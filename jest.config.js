/** @type {import("jest").Config} */
module.exports = {
  // A cold transform cache can exceed the default of 5 s.
  testTimeout: 60_000,
  projects: [
    {
      displayName: "packages",
      roots: ["<rootDir>/packages"],
      transform: {
        "\\.[jt]s$": ["babel-jest", { presets: ["babel-preset-expo"] }],
      },
    },
    ...["ios", "android"].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      rootDir: "apps/mobile",
      resolver: "react-native-worklets/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
      testMatch: ["**/*.test.ts?(x)"],
      moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    })),
  ],
};
