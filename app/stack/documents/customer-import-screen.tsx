import { ImportDoneStep } from '@/components/documents/import/ImportDoneStep';
import { ImportMappingStep } from '@/components/documents/import/ImportMappingStep';
import { ImportPreviewStep } from '@/components/documents/import/ImportPreviewStep';
import { ImportProgressStep } from '@/components/documents/import/ImportProgressStep';
import { ImportStartStep } from '@/components/documents/import/ImportStartStep';
import { useCustomerImport } from '@/hooks/documents/useCustomerImport';

export function CustomerImportScreen() {
  const { state, pickFile, editMapping, previewFile, importPreview, undoImport } =
    useCustomerImport();

  switch (state.step) {
    case 'start':
      return <ImportStartStep error={state.error} onPickFile={pickFile} />;
    case 'progress':
      return <ImportProgressStep label={state.label} fraction={state.fraction} />;
    case 'mapping':
      return (
        <ImportMappingStep
          file={state.file}
          onChange={editMapping}
          onDone={previewFile}
          onPickFile={pickFile}
        />
      );
    case 'preview':
      return (
        <ImportPreviewStep
          file={state.file}
          preview={state.preview}
          onPickFile={pickFile}
          onEditMapping={editMapping}
          onImport={importPreview}
        />
      );
    case 'done':
      return <ImportDoneStep customerIds={state.customerIds} onUndo={undoImport} />;
  }
}
