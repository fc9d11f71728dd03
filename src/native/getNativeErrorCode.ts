/** The `code` with which a Turbo Module rejected. */
export function getNativeErrorCode(error: unknown): unknown {
    return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
