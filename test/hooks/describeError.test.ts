import { ApiError } from '../../src/api/http';
import {
    BlockingOffError,
    DailyLimitError,
    EmergencyUsedError,
    ReflectionNotPendingError,
    UnlockActiveError,
} from '../../src/domain/errors';
import { describeError } from '../../src/hooks/describeError';

test.each([
    ['DailyLimitError', DailyLimitError, /^Daily limit reached$/],
    ['EmergencyUsedError', EmergencyUsedError, /already used emergency access/],
    ['UnlockActiveError', UnlockActiveError, /already unlocked/],
    ['BlockingOffError', BlockingOffError, /Blocking is off/],
    ['ReflectionNotPendingError', ReflectionNotPendingError, /already ended/],
])('names the cause of %s', (_className, ErrorClass, expectedPattern) => {
    expect(describeError(new ErrorClass('Internal message'))).toMatch(expectedPattern);
});

test('asks for a later retry when the error code is throttled', () => {
    const result = { response: new Response(null, { status: 429 }), error: { code: 'throttled', detail: '' } };
    expect(describeError(new ApiError('Status 429', result))).toMatch(/Try again later/);
});

test.each([new TypeError('Internal message'), 'Internal message', undefined])('has a generic text for %p', error => {
    expect(describeError(error)).toBe('Something went wrong. Try again.');
});
