import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useDeviceStore } from '@/shared/lib';
import type { Services } from '@/shared/services';

export function observeDevice({ connectivity }: Services): () => void {
  const unsubscribe = connectivity.subscribe(isOnline => useDeviceStore.setState({ isOnline }));
  useDeviceStore.setState({ isForeground: AppState.currentState !== 'background' });
  const subscription = AppState.addEventListener('change', status => {
    useDeviceStore.setState({ isForeground: status === 'active' });
    focusManager.setFocused(status === 'active');
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
