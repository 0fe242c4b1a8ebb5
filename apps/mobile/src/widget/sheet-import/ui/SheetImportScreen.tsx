import { buildPath } from '@qamariya/contracts/http';
import type { SheetImportContract } from '@qamariya/contracts/sheets';
import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';

import { isRefusal, type UploadFile, useEndpointMutation } from '~/shared/api';
import { SubmitFooter } from '~/shared/query';
import {
  Button,
  ListRow,
  Screen,
  type ScreenProps,
  SkeletonRows,
  useCommonMessages,
} from '~/shared/ui';

import { useMessages } from '../model/messages';
import { pickSheetFile } from '../model/sheetFiles';
import { ColumnGuide } from './ColumnGuide';
import { ReportView } from './ReportView';

interface SheetImportScreenProps extends Pick<
  ScreenProps,
  'title' | 'width' | 'actions' | 'onBack'
> {
  contract: SheetImportContract;
  /** The values of the `:name` segments of the contract's path. */
  params?: Record<string, string>;
  /** Shown above the column guide until a file is chosen. */
  children?: ReactNode;
  onDone: () => void;
}

/** The whole import flow: choose a file, review the preview, confirm and see the result. */
export function SheetImportScreen({
  contract,
  params,
  children,
  onDone,
  ...screen
}: SheetImportScreenProps): ReactNode {
  const t = useMessages();
  const common = useCommonMessages();
  const [file, setFile] = useState<UploadFile>();
  const endpoint = { ...contract, path: buildPath(contract.path, params) };
  const preview = useEndpointMutation(endpoint);
  const commit = useEndpointMutation(endpoint);
  const report = commit.data ?? preview.data;

  async function chooseFile(): Promise<void> {
    const pickedFile = await pickSheetFile();
    if (!pickedFile) return;
    setFile(pickedFile);
    commit.reset();
    preview.mutate({ file: pickedFile, body: { mode: 'preview' } });
  }

  function renderMainAction(): ReactNode {
    if (commit.isSuccess) return <Button label={common('done')} onPress={onDone} />;
    if (preview.data) {
      const count = preview.data.counts.create + preview.data.counts.update;
      return (
        <SubmitFooter
          label={count === 0 ? t('nothingToImport') : t('importRows', { count })}
          action={commit}
          disabled={count === 0}
          onPress={() => commit.mutate({ file, body: { mode: 'import' } })}
        />
      );
    }
    if (preview.isError && !isRefusal(preview.error)) {
      return (
        <SubmitFooter
          label={common('retry')}
          action={preview}
          onPress={() => preview.mutate(preview.variables)}
        />
      );
    }
    return <SubmitFooter label={t('chooseFile')} action={preview} onPress={chooseFile} />;
  }

  return (
    <Screen
      {...screen}
      footer={
        <>
          {renderMainAction()}
          {report && (
            <Button
              label={t('chooseAnother')}
              variant="text"
              compact
              disabled={commit.isPending}
              onPress={chooseFile}
            />
          )}
        </>
      }>
      {file && !preview.isError ? (
        <>
          <ListRow
            icon={commit.isSuccess ? Check : FileSpreadsheet}
            tone={commit.isSuccess ? 'brand' : 'amber'}
            title={t(commit.isSuccess ? 'imported' : 'notSavedYet')}
            subtitle={file.name}
          />
          {report ? <ReportView report={report} /> : <SkeletonRows />}
        </>
      ) : (
        <>
          {children}
          <ColumnGuide columns={contract.columns} />
        </>
      )}
    </Screen>
  );
}
