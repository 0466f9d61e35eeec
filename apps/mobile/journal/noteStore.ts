import { createRecordStore } from "@/storage/createRecordStore";
import { journalNoteSchema } from "./JournalNote";

export const noteStore = createRecordStore("note", journalNoteSchema);
