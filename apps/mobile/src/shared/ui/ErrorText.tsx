import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text, type TextProps } from './Text';

/** An error that a screen reader speaks when it appears. On a phone, the role alone does not do that. */
export function ErrorText({ children, ...props }: TextProps & { children: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <Text role="alert" variant="small" tone="ruby" {...props}>
      {children}
    </Text>
  );
}
