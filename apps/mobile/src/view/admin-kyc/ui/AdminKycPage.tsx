import { formatPhone } from '@qamariya/contracts/text';
import { kycQueue } from '@qamariya/contracts/verification';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { defineMessages, useFormatters } from '~/shared/i18n';
import { PrivatePhoto } from '~/shared/photo';
import { Card, DetailRow, useCommonMessages } from '~/shared/ui';
import { ReviewQueue } from '~/widget/review-queue';

const useMessages = defineMessages({
  search: { en: 'Name or phone', ar: 'الاسم أو رقم الهاتف' },
  idPhoto: { en: 'ID photo', ar: 'صورة الهوية' },
  dob: { en: 'Date of birth', ar: 'تاريخ الميلاد' },
});

export function AdminKycPage(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const { formatDate } = useFormatters();

  return (
    <ReviewQueue
      queue={kycQueue}
      icon={UserRound}
      searchLabel={t('search')}
      renderDetails={({ details }) => (
        <>
          <PrivatePhoto
            id={details.idPhotoRef}
            label={t('idPhoto')}
            className="aspect-[8/5] w-full max-w-md rounded-2xl"
          />
          <Card>
            <DetailRow label={common('phone')}>{formatPhone(details.phone)}</DetailRow>
            <DetailRow label={t('dob')}>{formatDate(details.dob)}</DetailRow>
          </Card>
        </>
      )}
    />
  );
}
