import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export function useScreenReader() {
  const [enabled, setEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setEnabled);
    const changes = AccessibilityInfo.addEventListener('screenReaderChanged', setEnabled);
    return () => changes.remove();
  }, []);
  return enabled;
}
