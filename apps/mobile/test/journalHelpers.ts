import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";
import type { JournalNote } from "@/journal/JournalNote";
import { noteStore } from "@/journal/noteStore";
import { advanceTime } from "./renderApp";

export function createNote(overrides: Partial<JournalNote> = {}): JournalNote {
  return {
    id: randomUUID(),
    strokeId: "copperplate-shade",
    handId: "copperplate",
    focusText: "Square the foot",
    rating: null,
    practiceDate: "2025-03-06",
    createdAt: "2025-03-06T10:00:00.000Z",
    updatedAt: "2025-03-06T10:00:00.000Z",
    ...overrides,
  };
}

export async function storeNote(
  overrides: Partial<JournalNote> = {},
): Promise<JournalNote> {
  const note = createNote(overrides);
  await noteStore.write(note.id, note);
  return note;
}

export async function readStoredNotes(): Promise<JournalNote[]> {
  return (await noteStore.readAll()).values;
}

/** Makes every call of a storage method reject. Returns the function that ends the fault. */
export function injectStorageFault(
  methodName: "getAllKeys" | "getItem" | "setItem" | "multiRemove",
): () => void {
  const method: jest.Mock = jest.mocked(AsyncStorage[methodName]);
  const implementation = method.getMockImplementation();
  const endFault = (): void => {
    method.mockImplementation(implementation);
  };
  method.mockRejectedValue(new Error("database or disk is full"));
  faultCleanups.push(endFault);
  return endFault;
}

const faultCleanups: (() => void)[] = [];

afterEach(() => {
  for (const endFault of faultCleanups.splice(0)) endFault();
});

export function typeFocusText(text: string): void {
  fireEvent.changeText(screen.getByLabelText("Focus next time"), text);
}

/** Completes a swipe. The drag itself needs native measurement, so the browser tests cover it. */
export async function swipeNote(focusText: string): Promise<void> {
  fireEvent(screen.getByText(focusText), "swipeableOpen");
  await advanceTime();
}

/** Returns the accessibility labels of the Journal's cards, top to bottom. */
export function getNoteLabels(): string[] {
  return screen
    .queryAllByRole("button")
    .filter(({ props }) => props.accessibilityActions)
    .map(({ props }) => props.accessibilityLabel);
}
