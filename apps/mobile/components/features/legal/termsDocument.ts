import { FREE_DAILY_QUESTION_COUNT } from "@/coach/usage";
import type { LegalDocument } from "./LegalDocument";

export const termsDocument: LegalDocument = {
  title: "Terms",
  summary: "Ductus is free to practise with. Pro is optional.",
  sections: [
    {
      title: "What is free",
      paragraphs: [
        `The reference, the practice canvas and the journal are free, as are ${FREE_DAILY_QUESTION_COUNT} coach questions a day. The count starts again at midnight on your device. Offline answers count; a question that gets no answer does not.`,
      ],
    },
    {
      title: "Ductus Pro",
      paragraphs: [
        "Pro removes the daily limit on coach questions. The answers are the same with or without it.",
        "Where Pro is on sale, it is a monthly or yearly subscription at the price shown before you buy. Your app store charges you then, and at each renewal until you cancel.",
        "Cancel in your app store’s subscription settings; deleting Ductus does not cancel. Pro lasts to the end of the period you paid for. Your app store handles refunds.",
        "On a new device, use the same store account and tap Restore purchases in Settings.",
      ],
    },
    {
      title: "Advice and scores",
      paragraphs: [
        "The reference, scores and coach are practice aids, offered as they are, and can be wrong. They are not medical advice: if writing hurts, rest and see a clinician.",
      ],
    },
    {
      title: "Your notes",
      paragraphs: [
        "What you write is yours. Ductus keeps no copy of your journal and cannot recover it, so export it from Settings now and then.",
      ],
    },
    {
      title: "Your rights",
      paragraphs: [
        "Nothing here takes away the rights that the law gives you as a consumer.",
      ],
    },
  ],
};
