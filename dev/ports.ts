export const DEVELOPMENT_PORTS = { api: 8000, model: 8001, metro: 8081, preview: 8090 };

export function getLoopbackUrl(port: number): string {
    return `http://127.0.0.1:${port}`;
}
