import {BehaviorSubject} from 'rxjs';
import type {Code} from '../types';
import type {CodeIndex} from './createCodeIndex';

const PAGE_SIZE = 20;

type CodeList = {
  /** The loaded codes, newest first. The active code is among them once its page is loaded. */
  codes: readonly Code[];
  hasMore: boolean;
};

/** Reads codes a page at a time, from the most recently created. */
export function createCodeList(codeIndex: CodeIndex) {
  /** Codes with a lower `sequence` are not loaded. */
  let lowestSequence = codeIndex.getEntryCount();
  const codeList$ = new BehaviorSubject<CodeList>({codes: [], hasMore: false});

  function publishCodes(codes: Code[]) {
    codes.sort(
      (first, second) =>
        second.startedAt.epochMs - first.startedAt.epochMs ||
        second.sequence - first.sequence,
    );
    codeList$.next({codes, hasMore: lowestSequence > 0});
  }

  function getOtherCodes(codeId: string): Code[] {
    return codeList$.value.codes.filter(code => code.id !== codeId);
  }

  function loadMoreCodes() {
    const page: Code[] = [];
    const hadMore = lowestSequence > 0;
    while (page.length < PAGE_SIZE && lowestSequence > 0) {
      lowestSequence -= 1;
      const code = codeIndex.readCodeAt(lowestSequence);
      if (code) {
        page.push(code);
      }
    }
    if (hadMore) {
      publishCodes([...codeList$.value.codes, ...page]);
    }
  }

  loadMoreCodes();

  return {
    codeList$,
    loadMoreCodes,
    updateCode(code: Code) {
      if (code.sequence >= lowestSequence) {
        publishCodes([...getOtherCodes(code.id), code]);
      }
    },
    removeCode(codeId: string) {
      publishCodes(getOtherCodes(codeId));
      if (codeList$.value.codes.length === 0) {
        loadMoreCodes();
      }
    },
  };
}
