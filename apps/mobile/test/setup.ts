import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import "expo-router/testing-library";

// The router's test library replaces Reanimated with a mock that runs no animation.
jest.dontMock("react-native-reanimated");
require("react-native-reanimated").setUpTests();

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("expo-crypto", () => ({
  randomUUID: () => globalThis.crypto.randomUUID(),
}));
jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));

beforeEach(async () => {
  await AsyncStorage.clear();
  AppState.currentState = "active";
  jest
    .mocked(require("expo-network").getNetworkStateAsync)
    .mockResolvedValue({ isConnected: true });
});
