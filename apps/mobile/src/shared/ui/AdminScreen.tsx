import type { ReactNode } from 'react';

import { useIsWide } from '~/shared/lib';

import { Screen, type ScreenProps } from './Screen';

/** The first screen of a back-office section. Beside the sidebar it needs no back button. */
export function AdminScreen(props: ScreenProps): ReactNode {
  return <Screen width="wide" topLevel={useIsWide()} {...props} />;
}
