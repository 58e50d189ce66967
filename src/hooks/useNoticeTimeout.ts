import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { dismissNotice } from "../store/core/noticeState";
import { useAppDispatch, useAppSelector } from "./storeHooks";

const NOTICE_TIMEOUT_MS = 5000;

/** Announces each notice and ends it in time. It runs once, above the screens, so that navigation restarts nothing. */
export function useNoticeTimeout(): void {
  const dispatch = useAppDispatch();
  const content = useAppSelector((state) => state.notice.content);
  const isPersistent = useIsNoticePersistent();

  useEffect(() => {
    if (content) {
      AccessibilityInfo.announceForAccessibility(content.message);
    }
  }, [content]);

  useEffect(() => {
    if (!content || isPersistent) {
      return undefined;
    }
    const timer = setTimeout(() => dispatch(dismissNotice()), NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [content, dispatch, isPersistent]);
}

/** An error, and any notice under a screen reader, stays until the user dismisses it. */
export function useIsNoticePersistent(): boolean {
  return useAppSelector(
    ({ notice, device }) => device.isScreenReaderEnabled || notice.content?.isError === true,
  );
}
