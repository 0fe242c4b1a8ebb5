import { queueEndpoints, type QueueSummary } from '@qamariya/contracts/queues';

import { useEndpointQuery } from '~/shared/api';
import { useLanguage } from '~/shared/i18n';
import type { IconComponent } from '~/shared/ui';

import { SECTION_GROUPS } from './sections';

const POLL_INTERVAL_MS = 30_000;

export interface AdminSection {
  path: string;
  icon: IconComponent;
  title: string;
  /** Present when the section is a queue. */
  summary?: QueueSummary;
}

export function useAdminSections(): { title: string; sections: AdminSection[] }[] {
  const language = useLanguage();
  const summaries = useEndpointQuery(
    queueEndpoints.listSummaries,
    {},
    { getPollInterval: () => POLL_INTERVAL_MS }
  ).data?.items;
  return SECTION_GROUPS.map((group) => ({
    title: group.title[language],
    sections: group.sections.map(({ name, icon, title }) => ({
      path: `/admin/${name}`,
      icon,
      title: title[language],
      summary: summaries?.find((summary) => summary.name === name),
    })),
  }));
}
