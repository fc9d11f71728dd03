import type { ScenarioName } from '../../../dev/scenarios/definitions';
import type { Fixtures } from '../../fixtures';

export type Step = (fixtures: Pick<Fixtures, 'app' | 'phone' | 'errorMonitor'>) => unknown;

export interface ScreenState {
    /** The test's title and the screenshots' file name. */
    name: string;
    scenario: ScenarioName;
    /** They lead from the scenario's first screen to the state. */
    steps?: Step[];
    /** A text whose presence shows that the state is reached. */
    expectedText: string | RegExp;
}
