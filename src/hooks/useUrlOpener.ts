import { Linking } from 'react-native';
import { useActionRunner } from './useActionRunner';

interface UrlOpener {
    /** Describes why the latest URL did not open, or is null. */
    errorMessage: string | null;
    /** Never rejects. */
    openUrl(url: string): Promise<void>;
}

export function useUrlOpener(): UrlOpener {
    const { errorMessage, runAction } = useActionRunner();
    return { errorMessage, openUrl: url => runAction(() => Linking.openURL(url)) };
}
