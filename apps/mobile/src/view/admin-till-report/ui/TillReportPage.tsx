import { booksEndpoints, ENTRY_KIND_NAMES, STATEMENT_LABELS } from '@qamariya/contracts/books';
import type { Branch } from '@qamariya/contracts/branches';
import { CASH_OPERATION_NAMES } from '@qamariya/contracts/cash-desk';
import type { EndpointReply } from '@qamariya/contracts/http';
import { isolateLtr } from '@qamariya/contracts/language';
import { type Currency, CURRENCY_NAMES, formatAmount } from '@qamariya/contracts/money';
import Landmark from 'lucide-react-native/icons/landmark';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';

import { type Figure, FiguresCard, ReportDateField } from '~/entity/books';
import { useBranchMessages } from '~/entity/branch';
import { useEndpointQuery } from '~/shared/api';
import { CurrencyChips } from '~/shared/form';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { QueryView } from '~/shared/query';
import { Banner, Button, IconButton, Screen, Text, useCommonMessages } from '~/shared/ui';
import { OperationList, printSlip, RequireBranch } from '~/widget/cash-desk';
import { SettlementSheet } from '~/widget/settlement';

import { useMessages } from '../model/messages';

type TillReport = EndpointReply<typeof booksEndpoints.getTillReport>;

const MOVEMENT_NAMES = { ...ENTRY_KIND_NAMES, remit_in: CASH_OPERATION_NAMES.pickup };

function TillReportScreen({ branch }: { branch: Branch }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const branchMessages = useBranchMessages();
  const language = useLanguage();
  const { formatDate, formatMoney } = useFormatters();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [currency, setCurrency] = useState<Currency>('YER');
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  const query = useEndpointQuery(booksEndpoints.getTillReport, {
    params: { id: branch.id },
    query: { date, currency },
  });
  const pendingDeposits = query.data?.pendingDeposits ?? 0;
  const branchName = branch.name[language];

  function buildFigures(report: TillReport): { figures: Figure[]; total: Figure } {
    const movements = report.movements.map(({ kind, amount, entryCount }) => {
      const name = kind === 'settlement' ? t('treasuryTransfer') : MOVEMENT_NAMES[kind][language];
      return { label: `${name} (${entryCount})`, amount, signed: true };
    });
    return {
      figures: [
        { label: STATEMENT_LABELS.openingBalance[language], amount: report.openingBalance },
        ...movements,
      ],
      total: { label: STATEMENT_LABELS.closingBalance[language], amount: report.closingBalance },
    };
  }

  function printReport(report: TillReport): Promise<void> {
    const { figures, total } = buildFigures(report);
    return printSlip({
      companyName: common('appName'),
      title: t('tillReport'),
      rows: [
        { label: branchMessages('branch'), value: branchName },
        { label: common('date'), value: formatDate(date) },
        { label: common('currency'), value: CURRENCY_NAMES[currency][language] },
        ...[...figures, total].map(({ label, amount }) => ({
          label,
          value: isolateLtr(formatAmount(amount, currency)),
        })),
      ],
      signatureLabel: t('tellerSignature'),
    });
  }

  const header = (
    <>
      <ReportDateField label={common('date')} value={date} onChange={setDate} />
      <CurrencyChips value={currency} onChange={setCurrency} />
      <QueryView query={query}>
        {(report) => (
          <FiguresCard title={branchName} currency={currency} {...buildFigures(report)} />
        )}
      </QueryView>
      {date === today && pendingDeposits > 0 && (
        <Banner
          tone="amber"
          message={t('pendingDeposits', { amount: formatMoney(pendingDeposits, currency) })}
        />
      )}
      <Button
        label={t('treasuryTransfer')}
        icon={Landmark}
        variant="secondary"
        compact
        onPress={() => setIsTransferOpen(true)}
      />
      <Text role="heading" variant="label" className="mt-2">
        {t('dayOperations')}
      </Text>
    </>
  );

  return (
    <Screen
      title={t('tillReport')}
      scroll={false}
      actions={
        <IconButton
          icon={Printer}
          label={t('print')}
          disabled={!query.data}
          onPress={() => query.data && printReport(query.data)}
        />
      }>
      <OperationList filter={{ branchId: branch.id, date, currency }} header={header} />
      {isTransferOpen && (
        <SettlementSheet
          title={t('treasuryTransfer')}
          account="till"
          owner={{ id: branch.id, name: branchName }}
          defaults={{ currency, direction: 'paid' }}
          resultPath="/admin/cash-desk/report"
          onClose={() => setIsTransferOpen(false)}
        />
      )}
    </Screen>
  );
}

export function TillReportPage(): ReactNode {
  return <RequireBranch>{(branch) => <TillReportScreen branch={branch} />}</RequireBranch>;
}
