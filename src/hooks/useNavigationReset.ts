import { useNavigation } from '@react-navigation/native';

/** Returns a function that discards every mounted screen, with its state, and opens the stash. */
export function useNavigationReset(): () => void {
  const navigation = useNavigation();
  return () => navigation.reset({ routes: [{ name: 'Tabs' }] });
}
