/** The route of a courier's job. It takes the order's `id`, and is also the link on a parcel slip. */
export const JOB_PATH = '/courier/job';
