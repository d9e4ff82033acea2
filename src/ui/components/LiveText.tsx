import { useEffect, useRef, type ReactElement } from 'react';

import { announceMessage } from './announcements';
import { AppText, type AppTextProps } from './AppText';

/** Text whose changes are announced. `Text` ignores `aria-live`, and iOS has no live regions. */
export function LiveText(props: AppTextProps & { children: string }): ReactElement {
  const text = props.children;
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (text !== previousTextRef.current) announceMessage(text);
    previousTextRef.current = text;
  }, [text]);

  return <AppText {...props} />;
}
