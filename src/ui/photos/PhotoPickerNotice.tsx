import type { ReactElement } from 'react';

import { usePlan } from '@/hooks/usePlan';
import { useServices } from '@/hooks/useServices';
import { describeLimitProblem } from '@/i18n/limits';
import { photoText } from '@/i18n/photos';
import { Banner } from '@/ui/components';
import { findPlansAction } from '@/ui/feedback';
import { useAsyncAction } from '@/ui/hooks/useAsyncAction';

import type { PhotoPicker } from './usePhotoPicker';

/** Explains why `picker` could not add a photo, and offers what still works. */
export function PhotoPickerNotice({ picker }: { picker: PhotoPicker }): ReactElement | null {
  const { limitProblem, deniedSources, pickPhotos } = picker;
  const plan = usePlan();
  const openSettings = useAsyncAction(useServices().openSystemSettings);
  const settingsAction = { label: photoText.openSettings, onPress: openSettings.run };

  const hasPlanChanged =
    limitProblem?.code === 'plan_limit' && limitProblem.isOwnPlan && limitProblem.plan !== plan;
  if (limitProblem && !hasPlanChanged) {
    const plansAction = findPlansAction(limitProblem);
    return (
      <Banner
        tone="danger"
        message={describeLimitProblem(limitProblem)}
        actions={plansAction && [plansAction]}
      />
    );
  }
  if (deniedSources.gallery) {
    const text = deniedSources.camera ? photoText.denied.both : photoText.denied.gallery;
    return <Banner tone="warning" {...text} actions={[settingsAction]} />;
  }
  if (deniedSources.camera) {
    const galleryAction = {
      label: photoText.chooseFromGallery,
      onPress: () => pickPhotos('gallery'),
    };
    return (
      <Banner
        tone="warning"
        {...photoText.denied.camera}
        actions={[galleryAction, settingsAction]}
      />
    );
  }
  return null;
}
