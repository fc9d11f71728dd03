import { getLoopbackUrl } from './ports';

export interface ServerPorts {
    api: number;
    model: number;
    preview: number;
}

export function buildManageCommand(commandArguments: string): string {
    return `poetry -C server run python manage.py ${commandArguments} --settings dev.settings`;
}

export function buildApiEnvironment({ model, preview }: ServerPorts): Record<string, string> {
    return {
        MODEL_BASE_URL: `${getLoopbackUrl(model)}/v1`,
        PREVIEW_ORIGINS: `${getLoopbackUrl(preview)},http://localhost:${preview}`,
        PYTHONUNBUFFERED: '1',
    };
}
