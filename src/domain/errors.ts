export class DailyLimitError extends Error {
    name = 'DailyLimitError';
}

export class EmergencyUsedError extends Error {
    name = 'EmergencyUsedError';
}

export class UnlockActiveError extends Error {
    name = 'UnlockActiveError';
}

export class BlockingOffError extends Error {
    name = 'BlockingOffError';
}

export class ReflectionNotPendingError extends Error {
    name = 'ReflectionNotPendingError';
}
