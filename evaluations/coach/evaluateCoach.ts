import { resolve } from "node:path";
import { parseArgs } from "node:util";
import {
  createOfflineCoach,
  createOnlineCoach,
  createPlainSearchCoach,
} from "./coaches";
import { type Grade, gradeCoach } from "./gradeCoach";
import { readQuestions } from "./readQuestions";
import { startServer } from "./startServer";

function formatShare(
  grades: Grade[],
  field: "isCorrect" | "isRedirected",
): string {
  if (grades.length === 0) return "no questions";
  const count = grades.filter((grade) => grade[field]).length;
  const percent = (100 * count) / grades.length;
  return `${percent.toFixed(1)}% (${count}/${grades.length})`;
}

function summarizeGrades(grades: Grade[]): Record<string, string> {
  const onTopic = grades.filter((grade) => !grade.isOffTopic);
  const offTopic = grades.filter((grade) => grade.isOffTopic);
  return {
    "right answer": formatShare(onTopic, "isCorrect"),
    "off-topic redirected": formatShare(offTopic, "isRedirected"),
    "calligraphy redirected": formatShare(onTopic, "isRedirected"),
  };
}

function printFailures(coachName: string, grades: Grade[]): void {
  for (const grade of grades.filter(({ isCorrect }) => !isCorrect)) {
    console.log(`${coachName}: ${grade.question} -> ${grade.replyLabel}`);
  }
}

async function evaluateCoach(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { failures: { type: "boolean" } },
  });
  if (positionals.length !== 1) {
    throw new Error("Usage: npm run eval:coach -- FILE [--failures]");
  }
  // npm runs scripts from the repository root; INIT_CWD is the caller's directory.
  const rows = readQuestions(
    resolve(process.env.INIT_CWD ?? "", positionals[0]),
  );
  const server = await startServer();
  const online = await gradeCoach(createOnlineCoach(server.url), rows).finally(
    server.stop,
  );
  const offline = await gradeCoach(createOfflineCoach(), rows);
  const baseline = await gradeCoach(createPlainSearchCoach(), rows);
  if (values.failures) {
    printFailures("online", online);
    printFailures("offline", offline);
  }
  console.table({
    online: summarizeGrades(online),
    offline: summarizeGrades(offline),
    "plain search": summarizeGrades(baseline),
  });
}

evaluateCoach().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
