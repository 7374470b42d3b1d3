import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScanEditor } from '@/entities/scan';
import { useDeviceStore } from '@/shared/lib';
import { useServices } from '@/shared/services';
import { showToast } from '@/shared/ui';

type PageCapture = { capturePages: () => void; isCapturing: boolean; isCameraRefused: boolean };

/** Opens the camera at once for a new scan, and notices when the user returns from Settings with permission. */
export function usePageCapture(): PageCapture {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const editor = useScanEditor();
  const isForeground = useDeviceStore(state => state.isForeground);
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const capture = useMutation({
    meta: { showsOwnError: true },
    async mutationFn() {
      const isGranted = (await permissions.request('camera')) === 'granted';
      setIsCameraRefused(!isGranted);
      if (isGranted) {
        await editor.capturePages();
      }
    },
    onError: () => showToast(t('documents.scanner.failed'), 'error'),
  });

  const startNewScan = useEffectEvent(() => editor.pages.length === 0 && capture.mutate());
  useEffect(() => void startNewScan(), []);

  useEffect(() => {
    if (isForeground && isCameraRefused) {
      void permissions.check('camera').then(status => status === 'granted' && setIsCameraRefused(false));
    }
  }, [isForeground, isCameraRefused, permissions]);

  return { capturePages: () => capture.mutate(), isCapturing: capture.isPending, isCameraRefused };
}
