import type { refundEndpoints } from '@qamariya/contracts/refunds';
import { and, arrayContains, eq, or } from 'drizzle-orm';

import { readFileContent } from '#modules/media';
import { type FileReply, requireRow, type RouteRequest } from '#platform';
import { files } from '#schema/media';
import { refunds } from '#schema/refunds';

export async function getRefundPhoto({
  context,
  session: { userId, roles },
  params,
}: RouteRequest<typeof refundEndpoints.getPhoto>): Promise<FileReply> {
  const isParty = or(eq(refunds.buyerId, userId), eq(refunds.traderId, userId));
  const { file } = requireRow(
    await context.db
      .select({ file: files })
      .from(files)
      .innerJoin(refunds, eq(refunds.buyerId, files.ownerId))
      .where(
        and(
          eq(files.id, params.id),
          arrayContains(refunds.photos, [params.id]),
          roles.includes('operator') ? undefined : isParty
        )
      )
  );
  return { contentType: file.contentType, content: await readFileContent(context, file) };
}
