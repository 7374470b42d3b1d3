import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { useChat } from '@/entities/chat';
import { saveBase64File } from '@/entities/file';
import { translateError } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { showToast } from '@/shared/ui';

type ChartSharing = {
  isCapturing: boolean;
  isPickerOpen: boolean;
  recordSize: (event: LayoutChangeEvent) => void;
  captureChart: () => Promise<void>;
  sendChart: (conversationId: string) => Promise<void>;
  closePicker: () => void;
};

/** The picture stays in memory until a chat is chosen, so that closing the picker leaves no file behind. */
export function useChartSharing(figureRef: RefObject<View | null>, title: string): ChartSharing {
  const { t } = useTranslation();
  const { viewCapture } = useServices();
  const account = useAccount();
  const chat = useChat();
  const sizeRef = useRef<{ width?: number; height?: number }>({});
  const [isCapturing, setIsCapturing] = useState(false);
  const [picture, setPicture] = useState<string | null>(null);

  function recordSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    sizeRef.current = { width: Math.round(layout.width), height: Math.round(layout.height) };
  }

  async function captureChart(): Promise<void> {
    setIsCapturing(true);
    try {
      setPicture(figureRef.current && (await viewCapture.capturePng(figureRef.current)));
    } catch {
      showToast(t('assistant.chart.captureFailed'), 'error');
    }
    setIsCapturing(false);
  }

  async function sendChart(conversationId: string): Promise<void> {
    if (picture === null) {
      return;
    }
    setPicture(null);
    try {
      const file = await saveBase64File(account, picture, { name: 'chart.png', mime: 'image/png' });
      const upload = { kind: 'image', file, ...sizeRef.current } as const;
      chat.sendMessage({ conversationId, kind: 'chart', text: title, upload });
      showToast(t('assistant.chart.sending'));
    } catch (error) {
      showToast(translateError(error), 'error');
    }
  }

  return {
    isCapturing,
    isPickerOpen: picture !== null,
    recordSize,
    captureChart,
    sendChart,
    closePicker: () => setPicture(null),
  };
}
