import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteParameters } from '../types/routes';

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
    return useNavigation();
}
