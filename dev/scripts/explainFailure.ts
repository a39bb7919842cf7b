/** Ends a dev command with one sentence, rather than with a stack. */
export function explainFailure(error: NodeJS.ErrnoException & { port?: number }): never {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use: stop the program that holds it, then try again.`
      : error.message,
  );
  process.exit(1);
}
