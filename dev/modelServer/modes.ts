export const MODEL_MODES = ['text', 'delay', 'error', 'empty', 'refusal', 'self_harm'] as const;

export type ModelMode = (typeof MODEL_MODES)[number];
