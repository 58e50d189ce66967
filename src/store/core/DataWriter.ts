import type { Store } from "@reduxjs/toolkit";

import type { AppData } from "../../domain/appData";
import type { DataRepository } from "../../persistence/storage/DataRepository";
import type { RootState } from "../rootReducer";
import { rollBackData, setCommittedData, setReplacedData } from "./actions";
import { showNotice } from "./noticeState";
import { selectCommittedData, selectI18n } from "./selectors";

/** The only writer: it runs one write at a time, and keeps the state equal to what is stored when one fails. */
export class DataWriter {
  private lastJob: Promise<unknown> = Promise.resolve();
  /** The commit that has not started yet. It takes every change made before it starts. */
  private queuedCommit?: Promise<boolean>;

  constructor(
    private readonly repository: DataRepository,
    private readonly getStore: () => Store<RootState>,
  ) {}

  /** Resolves to whether the changes made so far were stored. If not, they have been rolled back. */
  commit(): Promise<boolean> {
    if (!this.queuedCommit) {
      const commit: Promise<boolean> = this.enqueueJob(async () => {
        const isRolledBack = this.queuedCommit !== commit;
        return isRolledBack ? false : this.writeChanges();
      });
      this.queuedCommit = commit;
    }
    return this.queuedCommit;
  }

  /** Stores `data` in place of everything, and only then shows it. On rejection nothing has changed. */
  replace(data: AppData): Promise<void> {
    return this.enqueueJob(async () => {
      await this.repository.replace(data);
      this.getStore().dispatch(setReplacedData(data));
    });
  }

  private enqueueJob<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = this.lastJob.then(job);
    this.lastJob = result.catch(() => undefined);
    return result;
  }

  private async writeChanges(): Promise<boolean> {
    this.queuedCommit = undefined;
    const { dispatch, getState } = this.getStore();
    const { data } = getState();
    const committedData = selectCommittedData(getState());
    if (!committedData || data === committedData) {
      return true;
    }
    try {
      await this.repository.commit(data);
    } catch {
      // The changes made during this write build on the failed one, so they are rolled back with it.
      this.queuedCommit = undefined;
      dispatch(rollBackData(committedData));
      dispatch(showNotice({ message: selectI18n(getState()).t("common.saveFailed"), isError: true }));
      return false;
    }
    dispatch(setCommittedData(data));
    return true;
  }
}
