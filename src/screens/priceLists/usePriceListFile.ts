import {useState} from 'react';
import {MAX_FILE_BYTES} from '../../../models/priceLists/limits';
import {FILE_TOO_LARGE} from '../../../models/priceLists/schemas';
import type {Table} from '../../../models/priceLists/table';
import {reason, type Reason} from '../../../models/refusal';
import {useServices} from '../../context/servicesContext';
import {useReadPriceListMutation} from '../../features/priceLists/priceListsApi';
import {isOffline, reasonOf} from '../../services/failure.service';

export interface PriceListFile {
  name: string;
  tables: Table[];
  /** The sheet that is being imported. */
  table: Table;
  showSheet(name: string): void;
  close(): void;
}

type Picked = {name: string; base64: string};

/** Picks a file, and has the server turn it into rows. */
export function usePriceListFile() {
  const {files} = useServices();
  const [readPriceList] = useReadPriceListMutation();
  const [file, setFile] = useState<PriceListFile | null>(null);
  const [picked, setPicked] = useState<Picked | null>(null);
  const [refusal, setRefusal] = useState<Reason | null>(null);
  const [busy, setBusy] = useState(false);

  async function read({name, base64}: Picked) {
    const tables = await readPriceList(base64).unwrap();
    const showSheet = (sheet?: string) =>
      setFile({
        name,
        tables,
        table: tables.find(table => table.name === sheet) ?? tables[0],
        showSheet,
        close: () => setFile(null),
      });
    showSheet();
  }

  async function pick() {
    const outcome = await files.pick(MAX_FILE_BYTES);
    if (outcome.status === 'picked') {
      setPicked(outcome);
      await read(outcome);
    } else if (outcome.status !== 'cancelled') {
      setRefusal(
        outcome.status === 'tooLarge'
          ? FILE_TOO_LARGE
          : reason('priceLists.refusals.unreadable'),
      );
    }
  }

  async function whileBusy(work: Promise<void>) {
    setRefusal(null);
    setBusy(true);
    await work.catch(error => setRefusal(reasonOf(error)));
    setBusy(false);
  }

  return {
    file,
    busy,
    refusal,
    choose: () => whileBusy(pick()),
    /** Given when the file itself may be fine. */
    retry: picked && isOffline(refusal) ? () => whileBusy(read(picked)) : null,
  };
}
