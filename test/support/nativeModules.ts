/** The module of a Turbo Module spec, in which every method is a `jest.fn()`. */
export function createSpecMock() {
    return { __esModule: true, default: new Proxy({}, { get: (methods, name) => (methods[name] ??= jest.fn()) }) };
}

/** An error as a Turbo Module rejects with it. */
export function buildNativeError(code: string): Error {
    return Object.assign(new Error(`Rejected with ${code}`), { code });
}
