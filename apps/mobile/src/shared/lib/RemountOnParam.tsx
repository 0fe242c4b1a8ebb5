import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

/** On a phone, a link to the open route changes its parameters and would keep the page's state. */
export function RemountOnParam({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactNode {
  const params = useLocalSearchParams<Record<string, string>>();
  return <Fragment key={params[name]}>{children}</Fragment>;
}
