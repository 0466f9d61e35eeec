import type { LegalDocument } from "./LegalDocument";

export const privacyDocument: LegalDocument = {
  title: "Privacy",
  summary: "No account, no analytics and no advertising.",
  sections: [
    {
      title: "What stays on your device",
      paragraphs: [
        "Your journal, practice scores, coach history, daily question count, settings and Pro status are stored on this device. The ink you draw is never stored.",
        "If you back up your device with Apple or Google, the backup can include them. An export or a practice sheet goes only where you send it.",
      ],
    },
    {
      title: "What a question sends",
      paragraphs: [
        "When the coach is online, Ductus sends its server your question, up to six earlier messages, and the name, hand, nib and slant of any attached stroke.",
        "It sends no name and no device or user ID. Notes and scores are never sent, apart from words that you can see in the question field. With no connection, the answer comes from your device.",
      ],
    },
    {
      title: "What the server keeps",
      paragraphs: [
        "The server does not store or log your questions, its replies or your network address. To limit how fast questions arrive, it counts them for about a minute, in memory, against a scrambled form of that address.",
        "Whoever runs the server may connect a language model of their own to word the replies. That model then receives what your question sends.",
      ],
    },
    {
      title: "Payments",
      paragraphs: [
        "Where Pro is on sale, your app store takes the payment. Ductus learns only which plan you have and when it ends.",
      ],
    },
    {
      title: "Deleting your data",
      paragraphs: [
        "Delete notes in the Journal, and clear your coach history in Settings. Deleting the app removes everything else from this device.",
      ],
    },
  ],
};
