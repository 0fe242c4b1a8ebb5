export const QUEUE_PATH = '/admin/partner-remittances';
export const INBOUND_PATH = `${QUEUE_PATH}/inbound`;
