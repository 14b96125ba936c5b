import { useState } from 'react';

import { parseCsv } from '../domain/import/csvPreview';
import { pickTextFile } from '../services/pickTextFile';
import { useAsyncAction } from './useAsyncAction';
import { useServices } from './useRuntime';

/** `file` is null or `{ id, name, csv }`. Cancelling the picker keeps the current file. */
export function useCsvFile() {
  const services = useServices();
  const [file, setFile] = useState(null);

  const { runAction, isPending, error } = useAsyncAction(async () => {
    const pickedFile = await pickTextFile(services);
    if (pickedFile === null) return;
    setFile(null);
    const csv = parseCsv(pickedFile.text);
    setFile({ id: services.idGenerator.createId(), name: pickedFile.name, csv });
  });

  return { file, chooseFile: runAction, isPending, error };
}
