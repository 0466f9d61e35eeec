import { readPairs } from "./readPairs";
import { reportCatalog } from "./reportCatalog";
import { reportPairs } from "./reportPairs";

const pairs = process.argv.slice(2).flatMap(readPairs);
if (pairs.length > 0) reportPairs(pairs);
reportCatalog();
