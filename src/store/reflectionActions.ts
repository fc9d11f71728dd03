import { nanoid } from 'nanoid/non-secure';
import type { ReflectionRequest } from '../api/ApiClient';
import { ApiError } from '../api/http';
import { getLocalDate } from '../domain/dates';
import type { Answers, Records, ReflectionContent } from '../domain/entities';
import { getEffortLevel } from '../domain/history';
import { addReflection, completeReflection, replaceTemplateText, SUPPORT_CONTENT } from '../domain/reflection';
import { trimReflectionText } from '../domain/text';
import type { AppStore } from './appStore';
import { logFailure } from './logFailure';
import { sendReceipt } from './subscriptionActions';
import { commitRecords, runTransaction, updateRecords } from './transaction';

/** Null when the answers must stay on the phone. */
function buildRequest(records: Records, reflectionId: string, now: Date): ReflectionRequest | null {
    const { goal, settings, history } = records;
    const reflection = records.reflectionsById[reflectionId];
    if (!settings.aiConsent || goal === null || reflection?.source !== 'offline') {
        return null;
    }
    return {
        goal: goal.title,
        deadline: goal.deadline,
        why: goal.why,
        effort: getEffortLevel(history, getLocalDate(now)),
        answer1: reflection.answer1,
        answer2: reflection.answer2,
    };
}

async function requestContent(store: AppStore, request: ReflectionRequest): Promise<ReflectionContent> {
    try {
        return { text: trimReflectionText(await store.api.requestReflection(request)), source: 'ai' };
    } catch (error) {
        const errorCode = error instanceof ApiError ? error.code : null;
        if (errorCode === 'self_harm_detected') {
            return SUPPORT_CONTENT;
        }
        if (errorCode === 'subscription_required') {
            sendReceipt(store).catch(logFailure);
        }
        throw error;
    }
}

/** Resolves the request for the AI text, or null when there is none to send. */
function savePendingReflection(store: AppStore, answers: Answers, id: string): Promise<ReflectionRequest | null> {
    return runTransaction(store, async (previousRecords, now) => {
        const records = addReflection(previousRecords, answers, id, now);
        const request = store.services.network.isOffline() ? null : buildRequest(records, id, now);
        // Set before the commit, so that the template does not show for a frame ahead of the loading state.
        if (request !== null) {
            store.setState({ loadingReflectionId: id });
        }
        await commitRecords(store, records);
        return request;
    });
}

async function loadContent(store: AppStore, id: string, request: ReflectionRequest): Promise<void> {
    const content = await requestContent(store, request);
    await updateRecords(store, records => replaceTemplateText(records, id, content));
}

/**
 * Persists a pending reflection with the template text, then replaces the text if the AI answers in time. Rejects only
 * when the answers were not saved.
 */
export async function submitReflection(store: AppStore, answers: Answers): Promise<void> {
    const id = nanoid();
    try {
        const request = await savePendingReflection(store, answers, id);
        if (request !== null) {
            await loadContent(store, id, request).catch(logFailure);
        }
    } finally {
        if (store.getState().loadingReflectionId === id) {
            store.setState({ loadingReflectionId: null });
        }
    }
}

/** "Get back". */
export async function recordResist(store: AppStore, reflectionId: string): Promise<void> {
    await updateRecords(store, (records, now) => completeReflection(records, reflectionId, 'resisted', now));
    store.services.haptics.playFeedback('resist');
}
