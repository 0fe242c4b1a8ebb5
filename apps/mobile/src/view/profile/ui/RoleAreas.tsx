import type { Role } from '@qamariya/contracts/http';
import type { ReactNode } from 'react';

import { RoleAreaRow } from '~/entity/user';
import { Section } from '~/shared/ui';

import { useMessages } from '../model/messages';

const JOINABLE_ROLES = ['trader', 'courier', 'advertiser'] as const;

export function RoleAreas({ roles }: { roles: readonly Role[] }): ReactNode {
  const t = useMessages();
  return (
    <Section title={t('work')}>
      {roles.includes('operator') && <RoleAreaRow area="operator" />}
      {JOINABLE_ROLES.map((role) => (
        <RoleAreaRow
          key={role}
          area={role}
          subtitle={roles.includes(role) ? undefined : t(`${role}Invitation`)}
        />
      ))}
    </Section>
  );
}
