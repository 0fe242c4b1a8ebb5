import { isolateText } from '@qamariya/contracts/language';
import { type ReportDetails, reportQueue } from '@qamariya/contracts/reviews';
import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReviewCard } from '~/entity/review';
import { defineMessages, useLanguage } from '~/shared/i18n';
import { Photo } from '~/shared/photo';
import { Amount, Banner, Card, ListRow, Text } from '~/shared/ui';
import { ReviewQueue } from '~/widget/review-queue';

const useMessages = defineMessages({
  search: { en: 'Product name', ar: 'اسم المنتج' },
  reporter: { en: 'Reported by {{name}}', ar: 'بلاغ من {{name}}' },
  noNote: { en: 'No details were given', ar: 'لم تُذكر تفاصيل' },
  manageShop: { en: 'Shop details and suspension', ar: 'بيانات المتجر وإيقافه' },
  removeProduct: { en: 'Remove product', ar: 'إزالة المنتج' },
  removeReview: { en: 'Remove review', ar: 'إزالة التقييم' },
  removalWarning: {
    en: 'This cannot be undone. Its publisher will be told why.',
    ar: 'لا يمكن التراجع عن الإزالة، وسنبلغ الناشر بسببها.',
  },
  dismiss: { en: 'Dismiss report', ar: 'رفض البلاغ' },
});

function ReportedProduct({ product }: Pick<ReportDetails, 'product'>): ReactNode {
  const language = useLanguage();
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        {product.photos.map((id) => (
          <Photo key={id} id={id} className="h-36 w-36 rounded-xl" />
        ))}
      </View>
      <Amount amount={product.price} />
      {product.description !== '' && (
        <Text tone="muted">{isolateText(product.description, language)}</Text>
      )}
    </Card>
  );
}

function ReportCase({ report }: { report: ReportDetails }): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  return (
    <>
      <Banner
        tone="amber"
        icon={Flag}
        title={t('reporter', { name: isolateText(report.reporterName, language) })}
        message={isolateText(report.note, language) || t('noNote')}
      />
      {report.review ? (
        <ReviewCard review={report.review} reportable={false} />
      ) : (
        <ReportedProduct product={report.product} />
      )}
      <ListRow
        icon={Store}
        tone="amber"
        title={report.shopName}
        subtitle={t('manageShop')}
        onPress={() => router.push(`/admin/shops?case=${report.shopId}`)}
      />
    </>
  );
}

export function AdminReportsPage(): ReactNode {
  const t = useMessages();
  return (
    <ReviewQueue
      queue={reportQueue}
      icon={Flag}
      searchLabel={t('search')}
      renderDetails={({ details }) => <ReportCase report={details} />}
      getActionLabels={({ details }) => ({
        approve: t(details.review ? 'removeReview' : 'removeProduct'),
        approvalWarning: t('removalWarning'),
        isApprovalDestructive: true,
        reject: t('dismiss'),
      })}
    />
  );
}
