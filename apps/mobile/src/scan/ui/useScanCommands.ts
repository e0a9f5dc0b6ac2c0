import { useSaveMutation } from '../../components';
import type { ScanEdits } from '../../database';
import { useSession } from '../../state';
import { editScan, runScanCommand, type Scan, type ScanCommand } from '../scans';

interface ScanCommands {
  runCommand: (command: ScanCommand) => void;
  applyEdits: (edits: ScanEdits) => void;
}

export function useScanCommands({ id }: Scan): ScanCommands {
  const session = useSession();
  const { mutate } = useSaveMutation((command: ScanCommand) =>
    runScanCommand(session, id, command)
  );
  return {
    runCommand: mutate,
    applyEdits: edits => mutate((transaction, scan) => editScan(transaction, scan, edits)),
  };
}
