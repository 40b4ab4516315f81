import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** False while the app is in the background or, on iOS, in the app switcher. */
export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsForeground(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
}
