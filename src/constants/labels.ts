export const EFFORT_LABELS = { 1: 'Barely', 2: 'Light', 3: 'Steady', 4: 'Solid', 5: 'All in' };

export const PLAN_NAMES = { year: 'Yearly', month: 'Monthly' };
