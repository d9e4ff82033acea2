import { router, useFocusEffect } from 'expo-router';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useCallback, useRef, useState, type ReactElement } from 'react';

import type { LabelResolution } from '@/core/labels/labelLink';
import type { Container } from '@/core/records';
import { scanText } from '@/i18n/scan';
import { CameraScreen } from '@/ui/camera/CameraScreen';
import { useScanFeedback } from '@/ui/camera/useScanFeedback';
import { Button } from '@/ui/components';
import { routes } from '@/ui/navigation/routes';

import { LabelIdSheet } from './LabelIdSheet';

export function ScanScreen(): ReactElement {
  const feedback = useScanFeedback();
  const [isTyping, setIsTyping] = useState(false);
  // A second label in view can be reported before the first one's screen has taken the focus.
  const isLeavingRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isLeavingRef.current = false;
    }, []),
  );

  function openContainer(container: Container): void {
    isLeavingRef.current = true;
    feedback.reportSuccess();
    router.navigate(routes.container(container.id));
  }

  function handleScan(resolution: LabelResolution): void {
    if (isLeavingRef.current) return;
    if (resolution.status === 'found') openContainer(resolution.container);
    else feedback.reportLabelProblem(resolution);
  }

  return (
    <CameraScreen
      title={scanText.title}
      header="tab"
      isScanPaused={isTyping}
      onScan={handleScan}
      hasReticle
      hint={scanText.hint}
      notice={feedback.notice}
    >
      <Button
        variant="secondary"
        icon={Keyboard}
        label={scanText.typeLabelId}
        onPress={() => setIsTyping(true)}
      />
      <LabelIdSheet
        isVisible={isTyping}
        onClose={() => setIsTyping(false)}
        onSelect={openContainer}
      />
    </CameraScreen>
  );
}
