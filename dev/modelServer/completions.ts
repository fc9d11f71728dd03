import * as v from 'valibot';

/** The reply that the server's prompt asks for when the model detects a risk of self-harm. */
export const SELF_HARM_SIGNAL = 'SELF_HARM_DETECTED';

const HIGH_EFFORT_LEVEL = 4;

const reflectionInputSchema = v.object({
    goal: v.string(),
    why: v.string(),
    effort: v.nullable(v.number()),
    answer1: v.string(),
});

const completionRequestSchema = v.object({
    messages: v.tuple([
        v.object({ role: v.literal('system') }),
        v.object({ role: v.literal('user'), content: v.pipe(v.string(), v.parseJson(), reflectionInputSchema) }),
    ]),
});

type ReflectionInput = v.InferOutput<typeof reflectionInputSchema>;

/** Throws a `ValiError` unless `requestBody` is a chat-completions request with the server's prompt. */
export function parseReflectionInput(requestBody: unknown): ReflectionInput {
    const [, userMessage] = v.parse(completionRequestSchema, requestBody).messages;
    return userMessage.content;
}

function quoteSentence(text: string): string {
    return /[.!?…。]$/.test(text) ? `“${text}”` : `“${text}.”`;
}

export function buildReflectionText({ goal, why, effort, answer1 }: ReflectionInput): string {
    const isHighEffort = effort !== null && effort >= HIGH_EFFORT_LEVEL;
    return [
        isHighEffort ? 'You have worked hard today, and you still paused.' : 'You paused, and that already counts.',
        `Your promise was ${quoteSentence(answer1)}`,
        `You chose ${goal} for a reason: ${quoteSentence(why)}`,
        'What would five quiet minutes on it feel like first? The choice is yours.',
    ].join(' ');
}

export function buildCompletion(content: string | null, refusal: string | null = null): object {
    return {
        id: 'chatcmpl-fake',
        object: 'chat.completion',
        created: Math.floor(Date.now() / 1000),
        model: 'fake-model',
        choices: [{ index: 0, message: { role: 'assistant', content, refusal }, finish_reason: 'stop' }],
    };
}
