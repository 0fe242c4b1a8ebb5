import type { SheetReport } from '@qamariya/contracts/sheets';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Card, ListRow, Section, StatTile, Text } from '~/shared/ui';

import { useMessages } from '../model/messages';

const OUTCOMES = ['create', 'update', 'skip', 'invalid'] as const;
const OUTCOME_TONES = { create: 'brand', update: 'sky', skip: 'ink', invalid: 'ruby' } as const;

function TruncationNote({ shown, total }: { shown: number; total: number }): ReactNode {
  const t = useMessages();
  if (shown >= total) return null;
  return (
    <Text variant="caption" tone="muted" align="center">
      {t('truncated', { shown, total })}
    </Text>
  );
}

function ErrorList({ errors, counts }: SheetReport): ReactNode {
  const t = useMessages();
  const lines = [...new Set(errors.map(({ line }) => line))];
  return (
    <Section title={t('errorsTitle')}>
      <Text variant="small" tone="muted" className="mb-2">
        {t('errorsHint')}
      </Text>
      <Card tone="ruby">
        {lines.map((line) => (
          <View key={line}>
            <Text variant="small" weight="semibold" tone="ruby">
              {t('line', { line })}
            </Text>
            {errors
              .filter((error) => error.line === line)
              .map(({ message }, index) => (
                <Text key={index} variant="small">
                  {message}
                </Text>
              ))}
          </View>
        ))}
        <TruncationNote shown={lines.length} total={counts.invalid} />
      </Card>
    </Section>
  );
}

function EntryList({ entries, counts }: SheetReport): ReactNode {
  const t = useMessages();
  return (
    <Section title={t('entriesTitle')}>
      {entries.map(({ line, outcome, title, subtitle }) => (
        <ListRow
          key={line}
          title={title}
          subtitle={`${t('line', { line })} · ${subtitle}`}
          trailing={<Badge label={t(outcome)} tone={OUTCOME_TONES[outcome]} />}
        />
      ))}
      <TruncationNote shown={entries.length} total={counts.create + counts.update + counts.skip} />
    </Section>
  );
}

export function ReportView({ report }: { report: SheetReport }): ReactNode {
  const t = useMessages();
  return (
    <>
      <View className="flex-row gap-2">
        {OUTCOMES.filter((outcome) => report.counts[outcome] > 0).map((outcome) => (
          <StatTile
            key={outcome}
            value={report.counts[outcome]}
            label={t(outcome)}
            tone={OUTCOME_TONES[outcome]}
          />
        ))}
      </View>
      {report.errors.length > 0 && <ErrorList {...report} />}
      {report.entries.length > 0 && <EntryList {...report} />}
    </>
  );
}
