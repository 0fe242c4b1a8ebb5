import { type DeletionDetails, deletionQueue } from '@qamariya/contracts/privacy';
import { formatPhone } from '@qamariya/contracts/text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineMessages, useFormatters } from '~/shared/i18n';
import { Banner, Card, DetailRow, Section, useCommonMessages } from '~/shared/ui';
import { ReviewQueue } from '~/widget/review-queue';

const useMessages = defineMessages({
  search: { en: 'Name or phone', ar: 'الاسم أو رقم الهاتف' },
  requestedAt: { en: 'Requested', ar: 'تاريخ الطلب' },
  joinedAt: { en: 'Account opened', ar: 'تاريخ فتح الحساب' },
  blockers: { en: 'The customer is asked to settle', ar: 'ما طُلب من العميل تسويته' },
  closesNow: {
    en: 'Nothing blocks this request. Approving erases the customer at once and cannot be undone.',
    ar: 'لا شيء يمنع هذا الطلب. الموافقة تحذف بيانات العميل فوراً ولا يمكن التراجع عنها.',
  },
  closesLater: {
    en: 'After approval, the account closes by itself once all of this is settled.',
    ar: 'بعد الموافقة يُغلق الحساب تلقائياً فور تسوية كل ما سبق.',
  },
  approve: { en: 'Approve deletion', ar: 'الموافقة على حذف الحساب' },
});

function DeletionCase({ details }: { details: DeletionDetails }): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatDate, formatDateTime } = useFormatters();
  const { request, phone, accountCreatedAt, blockers } = details;
  const isOpen = request.status === 'open';

  return (
    <>
      <Card>
        {phone !== '' && <DetailRow label={common('phone')}>{formatPhone(phone)}</DetailRow>}
        <DetailRow label={t('requestedAt')}>{formatDateTime(request.requestedAt)}</DetailRow>
        <DetailRow label={t('joinedAt')}>{formatDate(accountCreatedAt)}</DetailRow>
      </Card>
      {request.stage === 'pending' && blockers.length === 0 && (
        <Banner tone="amber" icon={Trash} message={t('closesNow')} />
      )}
      {isOpen && blockers.length > 0 && (
        <Section title={t('blockers')}>
          <View className="gap-2 pt-1">
            {blockers.map(({ text, path }) => (
              <Banner key={text + path} tone="amber" icon={CircleAlert} message={text} />
            ))}
            <Banner message={t('closesLater')} />
          </View>
        </Section>
      )}
    </>
  );
}

export function AdminDeletionsPage(): ReactNode {
  const t = useMessages();
  return (
    <ReviewQueue
      queue={deletionQueue}
      icon={Trash}
      searchLabel={t('search')}
      getActionLabels={({ details }) => ({
        approve: t('approve'),
        isApprovalDestructive: true,
        approvalWarning: details.blockers.length === 0 ? t('closesNow') : undefined,
      })}
      renderDetails={({ details }) => <DeletionCase details={details} />}
    />
  );
}
