/** Something that whoever runs the command can put right. Its message is one sentence that says how. */
export class StartupProblem extends Error {}

/** Runs a command, and ends it with that one sentence instead of a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof StartupProblem)) throw error;

    console.error(error.message);
    process.exit(1);
  }
}
