import type { Hand } from "@ductus/content";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { z } from "zod";
import { useToast } from "@/components/ui";
import {
  createRecordStore,
  type RecordStore,
} from "@/storage/createRecordStore";
import { PAPER_IDS, type Paper, type PaperId, papers } from "./papers";
import { findNearestSize, getSizeScale } from "./sizeScale";

export interface SheetSettings {
  paper: Paper;
  sizeMm: number;
  setPaperId(paperId: PaperId): void;
  setSizeMm(sizeMm: number): void;
}

const paperStore = createRecordStore("sheet-paper", z.enum(PAPER_IDS));
const PAPER_RECORD_ID = "current";
/** One record for each hand id. */
const sizeStore = createRecordStore("sheet-size", z.number().positive());

/** Returns the stored value, or null, and a setter that takes effect even when the write fails. */
function useStoredValue<Value>(
  store: RecordStore<Value>,
  recordId: string,
): [Value | null, (value: Value) => void] {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const queryKey = ["sheet-setting", recordId];
  const { data } = useQuery({ queryKey, queryFn: () => store.read(recordId) });
  const { mutate } = useMutation({
    mutationFn: (value: Value) => store.write(recordId, value),
    onMutate: (value) => queryClient.setQueryData(queryKey, value),
    onError: () =>
      showToast({ message: "That choice could not be saved for next time." }),
  });
  return [data ?? null, mutate];
}

/** The learner's last paper, and last size for `hand`. */
export function useSheetSettings(hand: Hand): SheetSettings {
  const [paperId, setPaperId] = useStoredValue(paperStore, PAPER_RECORD_ID);
  const [storedSizeMm, setSizeMm] = useStoredValue(sizeStore, hand.id);
  const { sizesMm, defaultSizeMm } = getSizeScale(hand);
  return {
    paper: papers[paperId ?? "a4"],
    sizeMm: findNearestSize(sizesMm, storedSizeMm ?? defaultSizeMm),
    setPaperId,
    setSizeMm,
  };
}
