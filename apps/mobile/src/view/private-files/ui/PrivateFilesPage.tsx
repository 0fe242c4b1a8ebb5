import { privacyEndpoints, type PrivateFile } from '@qamariya/contracts/privacy';
import { VERIFICATION_ITEM_NAMES } from '@qamariya/contracts/verification';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import VideoIcon from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';

import { PhotoViewer, PrivateVideo } from '~/entity/verification';
import { useEndpointList } from '~/shared/api';
import { useFormatters, useLanguage } from '~/shared/i18n';
import { PagedList } from '~/shared/query';
import { Banner, EmptyState, ListRow, Screen, Sheet } from '~/shared/ui';

import { useMessages } from '../model/messages';

export function PrivateFilesPage(): ReactNode {
  const t = useMessages();
  const language = useLanguage();
  const { formatDate } = useFormatters();
  const files = useEndpointList(privacyEndpoints.listFiles, {});
  const [openFile, setOpenFile] = useState<PrivateFile>();
  const closeFile = (): void => setOpenFile(undefined);

  function getLabel({ item, isVideo }: PrivateFile): string {
    return item
      ? VERIFICATION_ITEM_NAMES[item][language]
      : t(isVideo ? 'otherVideo' : 'otherPhoto');
  }

  return (
    <Screen title={t('files')} scroll={false}>
      <PagedList
        query={files}
        getKey={(file) => file.id}
        header={<Banner icon={Lock} message={t('filesNote')} />}
        empty={<EmptyState title={t('noFiles')} />}
        renderItem={(file) => (
          <ListRow
            icon={file.isVideo ? VideoIcon : ImageIcon}
            title={getLabel(file)}
            subtitle={formatDate(file.createdAt)}
            onPress={() => setOpenFile(file)}
          />
        )}
      />
      {openFile?.isVideo === false && (
        <PhotoViewer id={openFile.id} label={getLabel(openFile)} onClose={closeFile} />
      )}
      {openFile?.isVideo && (
        <Sheet title={getLabel(openFile)} onClose={closeFile}>
          <PrivateVideo id={openFile.id} label={getLabel(openFile)} />
        </Sheet>
      )}
    </Screen>
  );
}
