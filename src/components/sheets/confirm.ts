import { ask } from "./ask";

interface Words {
  title: string;
  body: string;
  /** Names what a yes does. */
  action: string;
  cancel?: string;
}

/** Asks a question that has one way to say yes. */
export async function confirm({ title, body, action, cancel }: Words): Promise<boolean> {
  return !!(await ask({ title, body, cancel, choices: [{ label: action, value: true }] }));
}
