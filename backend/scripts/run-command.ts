/** Runs an entry point. On failure it prints the message without a stack trace, and exits with code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    // npm runs a script in the project's root, but relative paths refer to the directory of the user's shell.
    process.chdir(process.env.INIT_CWD ?? '.');
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}
