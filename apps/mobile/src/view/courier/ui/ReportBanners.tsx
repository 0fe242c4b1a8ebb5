import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { deleteReport, useQueuedReports } from '~/entity/courier';
import { useDeliveryMessages } from '~/entity/delivery';
import { useOrderMessages } from '~/entity/order';
import { useIsOnline } from '~/shared/api';
import { Banner, IconButton, useCommonMessages } from '~/shared/ui';

import { useMessages } from '../model/messages';

/** The reports that wait for a connection, and those that the server could not apply. */
export function ReportBanners(): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const orderText = useOrderMessages();
  const deliveryText = useDeliveryMessages();
  const isOnline = useIsOnline();
  const { unsentReports, failedReports } = useQueuedReports();

  return (
    <>
      {!isOnline && unsentReports.length > 0 && (
        <Banner
          tone="sky"
          icon={CloudUpload}
          message={t('unsentReports', { count: unsentReports.length })}
        />
      )}
      {failedReports.map((report) => (
        <Banner
          key={report.key}
          tone="ruby"
          icon={TriangleAlert}
          title={`${orderText('order', { number: report.orderNumber })} · ${deliveryText(report.report.action)}`}
          message={report.refusalMessage ?? t('conflict')}
          trailing={
            <IconButton
              icon={X}
              label={common('close')}
              tone="ruby"
              background="none"
              onPress={() => deleteReport(report)}
            />
          }
        />
      ))}
    </>
  );
}
