import { useProgrammeImport } from '../../hooks/useProgrammeImport';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { ImportResultScreen } from './ImportResultScreen';
import { ImportStartScreen } from './ImportStartScreen';

export function ImportScreen() {
  const { previewing, importing, progress, resetImport } = useProgrammeImport();
  const preview = previewing.data;

  if (!preview) return <ImportStartScreen previewing={previewing} progress={progress} />;
  if (importing.isSuccess) {
    return <ImportResultScreen preview={preview} result={importing.data} onDone={resetImport} />;
  }
  return (
    <ImportPreviewScreen
      preview={preview}
      importing={importing}
      progress={progress}
      onCancel={resetImport}
    />
  );
}
