import AsyncStorage from "@react-native-async-storage/async-storage";
import formatOneEntries from "@/test/fixtures/journal-v1.json";
import { noteStore } from "./noteStore";

test("notes stored in format 1 open with every field", async () => {
  await AsyncStorage.multiSet(Object.entries(formatOneEntries));

  expect(await noteStore.readAll()).toEqual({
    unreadableCount: 0,
    values: [
      {
        id: "0b7e6f0a-52c4-4a53-9d0e-3f1c2a7b8c01",
        strokeId: "copperplate-oval",
        handId: "copperplate",
        focusText: "Keep the shade on the left.\nBreathe out.",
        rating: 3,
        practiceDate: "2025-03-06",
        createdAt: "2025-03-06T18:20:00.000Z",
        updatedAt: "2025-03-07T08:00:00.000Z",
      },
      expect.objectContaining({ focusText: "慢慢提笔 🖌️", rating: null }),
    ],
  });
});
