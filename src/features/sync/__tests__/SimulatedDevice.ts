import { randomUUID } from 'node:crypto';

import { type AxiosAdapter, AxiosError } from 'axios';

import { DRAFTS } from '@/features/journal/drafts';
import { saveEntry } from '@/features/journal/entries';
import type { ApiStandIn } from '@test/api';
import { createTestServices, type TestServices } from '@test/createTestServices';
import { openDevice, type TestDevice } from '@test/openDevice';

interface Editor {
  entryId: string;
  text: string;
  baseRevision: number | null;
}

/** A phone whose every request and response waits until the test delivers or drops it. */
export class SimulatedDevice {
  userData!: TestDevice;
  private readonly services: TestServices;
  private readonly packets: ((isDelivered: boolean) => void)[] = [];
  private isNetworkReliable = false;
  private editor: Editor | null = null;

  constructor(private readonly api: ApiStandIn) {
    const httpAdapter: AxiosAdapter = async (config) => {
      await this.waitForDelivery();
      return api.httpAdapter(config).finally(() => this.waitForDelivery());
    };
    this.services = { ...createTestServices(api), httpAdapter };
  }

  /** A request that the previous process sent may still reach the server afterwards. */
  async launchApp() {
    this.userData = await openDevice(this.api, this.services);
    void this.userData.syncEngine.requestSync();
  }

  listEntries() {
    return this.userData.records.listRecords('entry');
  }

  listDraftTexts() {
    return [...this.userData.localData.getItems(DRAFTS).values()].map((draft) => draft.text);
  }

  /** Opens the entry at `entryIndex`, or a new entry when there is none. */
  openEditor(entryIndex: number) {
    const entry = this.listEntries()[entryIndex];
    this.editor = {
      entryId: entry?.data.id ?? randomUUID(),
      text: entry?.data.text ?? '',
      baseRevision: entry?.revision ?? null,
    };
    return this.editor;
  }

  /** Appends `token` in the open editor, or else in the entry at `entryIndex`, and saves. */
  async appendToken(token: string, entryIndex: number) {
    const editor = this.editor ?? this.openEditor(entryIndex);
    this.editor = null;
    const draft = { ...editor, text: editor.text + token, tags: [] };
    await saveEntry(this.userData, draft, this.services.clock);
  }

  setOnline(isOnline: boolean) {
    this.services.connectivity.setOnline(isOnline);
    void this.userData.syncEngine.requestSync();
  }

  releasePacket(isDelivered: boolean) {
    this.packets.shift()?.(isDelivered);
  }

  restoreNetwork() {
    this.isNetworkReliable = true;
    while (this.packets.length > 0) this.releasePacket(true);
    this.setOnline(true);
  }

  private async waitForDelivery() {
    if (this.isNetworkReliable) return;
    const isDelivered = await new Promise((resolve) => this.packets.push(resolve));
    if (!isDelivered) throw new AxiosError('The packet was dropped.', AxiosError.ERR_NETWORK);
  }
}
