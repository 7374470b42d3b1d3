import { Linking } from 'react-native';

export function subscribeToLinks(listener: (url: string) => void): () => void {
  void Linking.getInitialURL().then(url => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
