export { JournalScreen as default } from "@/components/features/journal/JournalScreen";
