// Prints what the reader finds in a file: npm run --silent read-list -- FILE
import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { readListText } from "../src/domain/import/reading/bytes";
import { readList } from "../src/domain/import/reading/readList";

async function main(name: string | undefined) {
  if (!name) throw new Error("Usage: npm run --silent read-list -- FILE");
  const file = path.resolve(process.env.INIT_CWD ?? "", name);
  const list = readList(await readListText((await stat(file)).size, () => readFile(file)));
  const courses = list.courses.map((course) => {
    const { code, title, hours, grade, term, year, status, doubts } = course;
    const [transfer, group] = [course.isTransfer, course.groups[0] ?? null];
    return { code, title, hours, grade, term, year, status, transfer, group, doubts };
  });
  console.log(JSON.stringify({ courses }, null, 2));
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
