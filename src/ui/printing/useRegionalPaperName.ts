import { useLocales } from 'expo-localization';

import { getRegionalPaperName, type PaperName } from '@/core/paperSizes';

export function useRegionalPaperName(): PaperName {
  const [locale] = useLocales();
  return getRegionalPaperName(locale.regionCode);
}
