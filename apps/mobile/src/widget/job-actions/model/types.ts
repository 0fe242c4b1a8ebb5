import type { LocalJob } from '~/entity/courier';

export interface JobSheetProps {
  job: LocalJob;
  onClose: () => void;
}

export interface DeliverySheetProps extends JobSheetProps {
  onDelivered: () => void;
}
