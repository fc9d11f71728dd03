/** For work that the next foreground repeats, and whose failure must not fail the user's action. */
export function logFailure(error: unknown): void {
    console.info(`A background task failed: ${String(error)}`);
}
