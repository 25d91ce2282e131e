import { fileFaultMessage, type ExportContents, type ImportFile } from '@odomark/core';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { services } from '../../device/services';
import { currentLanguage, t } from '../../i18n';
import { newId } from '../../store/ids';
import { openImportFile, type OnProgress } from '../../store/imports';
import { showToast } from '../ui';

/** What an import added, and where to find it. */
export interface ImportResult {
  contents: ExportContents;
  count: number;
  vehicleId: string | null;
}

type Stage =
  | { name: 'choosing'; refusal?: { fileName: string; message: string } }
  | { name: 'reading'; share: number }
  | { name: 'previewing'; pickId: string; fileName: string; file: ImportFile }
  | { name: 'done'; result: ImportResult };

export interface ImportFlow {
  stage: Stage;
  /** The share saved so far, while the previewed file is being imported. */
  saving: number | null;
  pickFile(): Promise<void>;
  /** A failure rejects and leaves the preview as it was. */
  save(work: (onProgress: OnProgress) => Promise<ImportResult>): Promise<void>;
}

export function useImportFlow(): ImportFlow {
  const [stage, setStage] = useState<Stage>({ name: 'choosing' });
  const [saving, setSaving] = useState<number | null>(null);
  usePreventRemove(saving !== null, () => showToast(t('transfer.import.keepOpen'), 'info'));

  async function pickFile(): Promise<void> {
    const picked = await services().filePicker.pick();
    if (!picked) return;
    setStage({ name: 'reading', share: 0 });
    try {
      const file = await openImportFile(picked, (share) => setStage({ name: 'reading', share }));
      setStage({ name: 'previewing', pickId: newId(), fileName: picked.name, file });
    } catch (error) {
      const message = fileFaultMessage(error, currentLanguage()) ?? t('transfer.import.unopened');
      setStage({ name: 'choosing', refusal: { fileName: picked.name, message } });
    }
  }

  async function save(work: Parameters<ImportFlow['save']>[0]): Promise<void> {
    setSaving(0);
    try {
      setStage({ name: 'done', result: await work(setSaving) });
    } finally {
      setSaving(null);
    }
  }

  return { stage, saving, pickFile, save };
}
