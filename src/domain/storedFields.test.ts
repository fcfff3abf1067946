import path from "node:path";
import ts from "typescript";

/** The files of storage and the backup's reader that fail `tsc` once records.ts is changed. */
function failingFiles(change: (records: string) => string) {
  const options = {
    strict: true,
    skipLibCheck: true,
    types: [],
    lib: ["lib.esnext.d.ts"],
    target: ts.ScriptTarget.ESNext,
    module: ts.ModuleKind.Preserve,
  };
  const host = ts.createCompilerHost(options);
  host.readFile = (file) => {
    const text = ts.sys.readFile(file);
    return file.endsWith("domain/records.ts") ? change(text!) : text;
  };
  const files = ["storedFields.ts", "backup/checkPlan.ts"];
  const program = ts.createProgram(
    files.map((file) => path.join(__dirname, file)),
    options,
    host,
  );
  return files.filter(
    (file) =>
      program.getSemanticDiagnostics(program.getSourceFile(path.join(__dirname, file))).length > 0,
  );
}

test("a field that is left out of storage or the backup fails tsc", () => {
  expect(failingFiles((records) => records)).toEqual([]);
  expect(
    failingFiles((records) => `${records} export interface Course { room: string | null }`),
  ).toEqual(["storedFields.ts", "backup/checkPlan.ts"]);
});
