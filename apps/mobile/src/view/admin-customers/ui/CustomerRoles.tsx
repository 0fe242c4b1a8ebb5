import {
  type Customer,
  customerEndpoints,
  GRANTABLE_ROLES,
  type GrantableRole,
  ROLE_NAMES,
} from '@qamariya/contracts/customers';
import { Fragment, type ReactNode } from 'react';

import { useProfileRefresh } from '~/entity/user';
import { useEndpointMutation } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import { ErrorBanner } from '~/shared/query';
import { requestConfirmation, Section, SwitchRow, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function CustomerRoles({ customer }: { customer: Customer }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const language = useLanguage();
  const update = useEndpointMutation(customerEndpoints.setRole);
  // An operator who removes their own role must leave the back office.
  useProfileRefresh();

  async function changeRole(role: GrantableRole, granted: boolean): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(granted ? 'grantQuestion' : 'revokeQuestion', { role: ROLE_NAMES[role][language] }),
      message: granted && role === 'operator' ? t('operatorWarning') : undefined,
      confirmLabel: common('confirm'),
      destructive: !granted,
    });
    if (isConfirmed) update.mutate({ params: { id: customer.id }, body: { role, granted } });
  }

  return (
    <Section title={t('roles')}>
      {GRANTABLE_ROLES.map((role) => (
        <Fragment key={role}>
          {update.variables?.body.role === role && <ErrorBanner error={update.error} />}
          <SwitchRow
            label={ROLE_NAMES[role][language]}
            value={customer.roles.includes(role)}
            disabled={update.isPending}
            onChange={(granted) => void changeRole(role, granted)}
          />
        </Fragment>
      ))}
    </Section>
  );
}
