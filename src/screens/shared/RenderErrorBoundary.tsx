import { Component, type ReactNode } from "react";

import { EmptyState } from "../../components/feedback/EmptyState";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { useI18n } from "../../i18n/I18nContext";

interface RenderErrorBoundaryState {
  hasError: boolean;
}

/** Going back mounts the navigator anew, at Home. The store lives above this, so no data is affected. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, RenderErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <RenderErrorScreen onGoBack={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function RenderErrorScreen({ onGoBack }: { onGoBack: () => void }): ReactNode {
  const { t } = useI18n();
  return (
    <ScreenLayout>
      <EmptyState
        illustration="archive"
        title={t("common.renderError.title")}
        message={t("common.renderError.message")}
        action={{ label: t("common.renderError.action"), onPress: onGoBack }}
      />
    </ScreenLayout>
  );
}
